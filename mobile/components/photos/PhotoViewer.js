// Shows one of a record's photos on the whole screen.
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OVERLAY_COLORS } from '../../constants/colors.js';
import { SPACING } from '../../constants/design.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { DarkThemeScope } from '../../contexts/ThemeContext.js';
import { useBackButton } from '../../hooks/backButton.js';
import { usePhoto } from '../../hooks/photos.js';
import { photoText } from '../../locales/checklists.js';
import { commonText } from '../../locales/common.js';
import { Overlay } from '../feedback/Overlay.js';
import { IconButton } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { ZoomableImage } from './ZoomableImage.js';

export function PhotoViewer({ photoUrls, index, onChangeIndex, onRemove, onClose }) {
  const { askConfirmation } = useFeedback();
  const photoUrl = photoUrls[index];
  const { source, thumbnailSource } = usePhoto(photoUrl);
  const label = photoText.position(index, photoUrls.length);
  useBackButton(onClose);

  async function removePhoto() {
    if (!(await askConfirmation(photoText.removeQuestion))) return;
    onClose();
    onRemove(photoUrl);
  }

  return (
    <Overlay>
      <DarkThemeScope>
        <SafeAreaView aria-modal style={styles.viewer}>
          <StatusBar style="light" />
          <View style={styles.bar}>
            <IconButton label={commonText.close} icon="close" onPress={onClose} />
            {onRemove && <IconButton label={photoText.remove} icon="trash-outline" onPress={removePhoto} />}
          </View>
          <ZoomableImage key={photoUrl} source={source} previewSource={thumbnailSource} label={label} />
          <View style={styles.bar}>
            <IconButton
              label={photoText.previous}
              icon="chevron-back"
              isDisabled={index === 0}
              onPress={() => onChangeIndex(index - 1)}
            />
            <Text>{label}</Text>
            <IconButton
              label={photoText.next}
              icon="chevron-forward"
              isDisabled={index === photoUrls.length - 1}
              onPress={() => onChangeIndex(index + 1)}
            />
          </View>
        </SafeAreaView>
      </DarkThemeScope>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACING.small },
});
