// Size, shape and type tokens.
import { Platform } from 'react-native';

export const RADII = { card: 24, group: 20, button: 16, input: 14, tile: 12, badge: 8, pill: 999 };

export const SPACING = { tight: 4, small: 8, medium: 12, gutter: 16, card: 20, section: 24 };

// A touch target is at least 48 points, for gloves.
export const SIZES = { touchTarget: 48, button: 52, row: 56, tallRow: 64, iconTile: 40, thumbnail: 72, content: 720 };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const TEXT_STYLES = {
  tabTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  screenTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: FONTS.monospace, fontSize: 15, lineHeight: 21, fontWeight: '600' },
  largeCode: { fontFamily: FONTS.monospace, fontSize: 22, lineHeight: 28, fontWeight: '700' },
};

/** Centres content and limits its width on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: SIZES.content, alignSelf: 'center' };
