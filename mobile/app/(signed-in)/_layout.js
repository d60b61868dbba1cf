// The layout of the signed-in screens: the user's services, and the host of their bottom sheets.
import { Stack } from 'expo-router';
import { OverlayHost } from '../../components/feedback/Overlay.js';
import { ScreenWakeLock } from '../../components/layout/ScreenWakeLock.js';
import { LoadingState } from '../../components/ui/EmptyState.js';
import { useSessionState } from '../../contexts/AppContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { UserProvider } from '../../contexts/UserContext.js';
import { useBackgroundQueries } from '../../hooks/offline.js';
import { useSharedShipment } from '../../hooks/shipments.js';

// A deep link opens on top of the tabs, so that Back leads to them.
export const unstable_settings = { anchor: '(tabs)' };

function BackgroundWork() {
  useBackgroundQueries();
  // Position updates stop when the screen locks.
  return useSharedShipment() && <ScreenWakeLock />;
}

export default function SignedInLayout() {
  const { session } = useSessionState();
  const { colors } = useTheme();
  if (!session) return null;

  return (
    <UserProvider key={`${session.token}:${session.user.role}`} session={session} fallback={<LoadingState />}>
      <BackgroundWork />
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      </OverlayHost>
    </UserProvider>
  );
}
