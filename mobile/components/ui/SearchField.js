// The search field of a list.
import { MAX_NAME_LENGTH } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { commonText } from '../../locales/common.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { TextInput } from './TextInput.js';

export function SearchField({ label, text, setText }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? commonText.search : label}
        value={text}
        onChangeText={setText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== '' && <IconButton label={commonText.clearSearch} icon="close" onPress={() => setText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
