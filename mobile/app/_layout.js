// The root layout: fonts, the splash screen, the theme, feedback and the error boundary.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSessionState } from '../contexts/AppContext.js';
import { FeedbackProvider } from '../contexts/FeedbackContext.js';
import { ThemeProvider, useTheme } from '../contexts/ThemeContext.js';

export { CrashScreen as ErrorBoundary } from '../screens/CrashScreen.js';

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

function RootStack({ isSignedIn }) {
  const { colors, isDark } = useTheme();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, animation: 'fade', contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </>
  );
}

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { isLoaded: isSessionLoaded, session } = useSessionState();
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <FeedbackProvider>
          <RootStack isSignedIn={session !== null} />
        </FeedbackProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
