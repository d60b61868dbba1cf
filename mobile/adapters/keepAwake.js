// Keeps the screen on while the calling component is mounted.
import * as KeepAwake from 'expo-keep-awake';

function useKeepAwake() {
  // Without this option, unmounting after Android destroyed the activity causes an unhandled rejection.
  KeepAwake.useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}

export const keepAwake = { useKeepAwake };
