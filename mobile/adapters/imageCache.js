// The photos that expo-image has cached on the phone.
import { Image } from 'expo-image';

async function clearImages() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const imageCache = { clearImages };
