// Provides the light or dark theme, following the system unless the user overrides it, and derives Paper's from it.
import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import {
  configureFonts,
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
} from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../constants/colors.js';
import { FONTS } from '../constants/design.js';
import { useAdapters } from './AppContext.js';

const APPEARANCE_KEY = 'appearance';
const PAPER_SETTINGS = { icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} /> };

const ThemeContext = createContext(LIGHT_THEME);

function createPaperTheme(baseTheme, { isDark, colors, tones }) {
  const inverseTheme = isDark ? LIGHT_THEME : DARK_THEME;
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: tones.accent.text,
      error: tones.danger.text,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.raised,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      backdrop: colors.backdrop,
      inverseSurface: inverseTheme.colors.raised,
      inverseOnSurface: inverseTheme.colors.text,
      inversePrimary: inverseTheme.tones.accent.text,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

/** The base theme comes from PaperProvider, because importing MD3LightTheme bundles every Paper component. */
function PaperThemeScope({ theme, children }) {
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(baseTheme, theme), [baseTheme, theme]);
  return <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>;
}

export function ThemeProvider({ children }) {
  const { storage } = useAdapters();
  const [appearance, setAppearance] = useState('system');
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    storage.getItem(APPEARANCE_KEY).then((value) => setAppearance(value ?? 'system'), console.warn);
  }, [storage]);

  useEffect(() => {
    // The keyboard and the system's pickers follow this setting.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const value = useMemo(() => {
    function changeAppearance(newAppearance) {
      setAppearance(newAppearance);
      return storage.setItem(APPEARANCE_KEY, newAppearance);
    }
    return { ...theme, appearance, changeAppearance };
  }, [theme, appearance, storage]);

  return (
    <ThemeContext value={value}>
      <PaperProvider settings={PAPER_SETTINGS}>
        <PaperThemeScope theme={theme}>{children}</PaperThemeScope>
      </PaperProvider>
    </ThemeContext>
  );
}

/** Gives `children` the dark theme, for content on top of the camera or a photo. */
export function DarkThemeScope({ children }) {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
