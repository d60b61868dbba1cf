// Reports whether the phone has a network connection. Only a request shows whether the server is reachable.
import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current state and on each network change. An unknown state counts as connected. */
function addListener(listener) {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

export const network = { addListener };
