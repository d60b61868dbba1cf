// The thumbnails of a record's photos. Pressing one opens the full-screen viewer.
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { usePhoto } from '../../hooks/photos.js';
import { photoText } from '../../locales/checklists.js';
import { Icon, IconTile } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { PhotoViewer } from './PhotoViewer.js';

function Thumbnail({ photoUrl, label, onPress }) {
  const { colors } = useTheme();
  const { thumbnailSource, action } = usePhoto(photoUrl);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.thumbnail, { backgroundColor: colors.raised }]}>
      <Icon name="image-outline" size={24} />
      <Image source={thumbnailSource} contentFit="cover" style={StyleSheet.absoluteFill} />
      {action && (
        <View style={styles.syncIcon}>
          <IconTile name="cloud-upload" tone={action.status === 'failed' ? 'danger' : 'warning'} size={24} />
        </View>
      )}
    </Touchable>
  );
}

/** With `onRemove(photoUrl)`, the viewer offers to remove a photo. */
export function PhotoStrip({ photoUrls, onRemove }) {
  const [viewedIndex, setViewedIndex] = useState(null);
  if (photoUrls.length === 0) return null;

  return (
    <View style={styles.strip}>
      {photoUrls.map((photoUrl, index) => (
        <Thumbnail
          key={photoUrl}
          photoUrl={photoUrl}
          label={photoText.position(index, photoUrls.length)}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {photoUrls[viewedIndex] && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={viewedIndex}
          onChangeIndex={setViewedIndex}
          onRemove={onRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    borderRadius: RADII.tile,
  },
  syncIcon: { position: 'absolute', right: SPACING.tight, bottom: SPACING.tight },
});
