// Colour tokens. A tone is strong text on a soft background of the same hue.

const LIGHT_TONES = {
  neutral: { text: '#44514F', background: '#E7ECEC' },
  accent: { text: '#086561', background: '#DBF0EE' },
  success: { text: '#14692F', background: '#DFF3E3' },
  warning: { text: '#8A4B00', background: '#FFEFD2' },
  danger: { text: '#B3261E', background: '#FDE9E7' },
  factory: { text: '#6440B8', background: '#EEE8FC' },
  logistics: { text: '#975100', background: '#FFEFD9' },
  installation: { text: '#1B5BBF', background: '#E3EDFD' },
  operation: { text: '#14692F', background: '#DFF3E3' },
};

const DARK_TONES = {
  neutral: { text: '#B7C3C4', background: '#252E30' },
  accent: { text: '#62D6CD', background: '#0F302E' },
  success: { text: '#6BD58D', background: '#11301C' },
  warning: { text: '#F7BB5C', background: '#33240C' },
  danger: { text: '#FF9088', background: '#391716' },
  factory: { text: '#BDA5FA', background: '#271E41' },
  logistics: { text: '#F7B45C', background: '#33230E' },
  installation: { text: '#8BB8FF', background: '#15273F' },
  operation: { text: '#6BD58D', background: '#11301C' },
};

export const LIGHT_THEME = {
  isDark: false,
  tones: LIGHT_TONES,
  colors: {
    background: '#F4F6F6',
    surface: '#FFFFFF',
    raised: '#EEF2F2',
    border: '#DDE3E3',
    outline: '#7D8B8C',
    text: '#0C1314',
    textSecondary: '#536162',
    accent: '#0B7A75',
    onAccent: '#FFFFFF',
    ripple: 'rgba(12, 19, 20, 0.12)',
    backdrop: 'rgba(6, 10, 11, 0.5)',
  },
  // Fills for bars and map markers, which need 3:1 against the surface rather than the 4.5:1 of text.
  phaseColors: { factory: '#8662DD', logistics: '#CF7A0A', installation: '#3579E3', operation: '#1F9A4B' },
};

export const DARK_THEME = {
  isDark: true,
  tones: DARK_TONES,
  colors: {
    background: '#0A0E0F',
    surface: '#141A1B',
    raised: '#1D2526',
    border: '#263031',
    outline: '#6C7B7D',
    text: '#F1F5F5',
    textSecondary: '#9DABAC',
    accent: '#0C817B',
    onAccent: '#FFFFFF',
    ripple: 'rgba(241, 245, 245, 0.14)',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  phaseColors: { factory: '#A688F2', logistics: '#EFA23B', installation: '#669FF7', operation: '#48C272' },
};

/** For controls on top of the camera or a photo, which look the same in both themes. */
export const OVERLAY_COLORS = {
  background: '#000000',
  control: 'rgba(10, 14, 15, 0.72)',
  border: 'rgba(255, 255, 255, 0.2)',
  text: '#FFFFFF',
};
