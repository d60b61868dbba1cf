// Persistent string storage. Android cannot read a value larger than about 2 MB.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { STORAGE_CAPACITY_MB } from '../config/storage.js';

const BYTES_PER_MB = 1024 * 1024;
const EXPO_GO_ANDROID_CAPACITY_MB = 6;

export const storage = {
  get capacityBytes() {
    const isExpoGoOnAndroid = Platform.OS === 'android' && isRunningInExpoGo();
    return (isExpoGoOnAndroid ? EXPO_GO_ANDROID_CAPACITY_MB : STORAGE_CAPACITY_MB) * BYTES_PER_MB;
  },
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // An empty batch never reaches AsyncStorage, whose batch writes treat it as an error.
  multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  async multiSet(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
