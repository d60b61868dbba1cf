// Simulates the operating system's control of the app's process: moving it to the background, and killing it.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const PERSISTENT_ADAPTER_NAMES = ['storage', 'secureStore', 'files'];
const appStateListeners = new Set();

AppState.addEventListener = (eventName, listener) => {
  if (eventName === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** `appState` is 'active' or 'background'. */
export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

/**
 * Returns the adapters for one launch. After `killProcess`, their storage and file calls have no effect and never
 * settle. `onStep` is called before each such call and after it, and may kill the process there.
 */
export function createAppProcess(phoneAdapters, onStep = () => {}) {
  let isKilled = false;
  const suspendIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);

  async function callAdapter(adapter, functionName, parameters) {
    onStep();
    const result = await (suspendIfKilled() ?? adapter[functionName](...parameters));
    onStep();
    return suspendIfKilled() ?? result;
  }

  const adapters = { ...phoneAdapters };
  for (const adapterName of PERSISTENT_ADAPTER_NAMES) {
    const adapter = phoneAdapters[adapterName];
    const wrapFunction = (name) => [name, (...parameters) => callAdapter(adapter, name, parameters)];
    adapters[adapterName] = Object.fromEntries(Object.keys(adapter).map(wrapFunction));
  }
  // The synchronous members of these adapters.
  adapters.storage.capacityBytes = phoneAdapters.storage.capacityBytes;
  adapters.files.getDocumentUri = phoneAdapters.files.getDocumentUri;

  function killProcess() {
    isKilled = true;
  }
  return { adapters, killProcess };
}
