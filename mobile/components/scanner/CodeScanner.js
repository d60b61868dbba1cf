// The scanner: a full-screen camera with manual entry, or an explanation when the camera is not allowed.
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../../contexts/AppContext.js';
import { DarkThemeScope } from '../../contexts/ThemeContext.js';
import { scannerText } from '../../locales/scanner.js';
import { Screen } from '../layout/Screen.js';
import { ScrollContent } from '../layout/ScrollContent.js';
import { EmptyState } from '../ui/EmptyState.js';
import { CameraScreen } from './CameraScreen.js';
import { ManualCodeField } from './ManualCodeField.js';

/**
 * Calls `onCode(code)` once for each code that enters the camera's view or is typed. `children` appear above the
 * manual field. While `isPaused`, the camera's codes are ignored.
 */
export function CodeScanner({ title, hint, isTab, isPaused, isBusy, actions, onCode, onBack, children }) {
  const { camera, linking } = useAdapters();
  const { status, requestPermission } = camera.usePermission();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && status === 'undetermined') requestPermission();
  }, [isFocused, status, requestPermission]);

  const manualField = <ManualCodeField isBusy={isBusy} onSubmit={onCode} />;
  if (status === 'denied') {
    const settingsAction = { label: scannerText.openSettings, icon: 'settings-outline', onPress: linking.openSettings };
    return (
      <Screen title={title} isTab={isTab} actions={actions} footer={manualField} onBack={onBack}>
        <ScrollContent>
          <EmptyState icon="camera" {...scannerText.cameraDenied} action={settingsAction} />
          {children}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <DarkThemeScope>
      <CameraScreen
        title={title}
        hint={hint}
        isTab={isTab}
        isActive={isFocused && status === 'granted'}
        isPaused={isPaused}
        actions={actions}
        onCode={onCode}
        onBack={onBack}
      >
        {children}
        {manualField}
      </CameraScreen>
    </DarkThemeScope>
  );
}
