// Secrets in the iOS Keychain and the Android Keystore. A key may contain letters, digits, ".", "-" and "_".
import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, and never restored to another phone from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
