// Picks a file with the system's document picker and copies it to the cache directory.
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from './files.js';
import { MIME_TYPES_BY_KIND } from './fileTypes.js';

/** @param {{ kind: 'document' | 'spreadsheet' }} options */
async function pickFile({ kind }) {
  // On Android the picker copies on the UI thread, and to a directory that Expo Go does not let the app read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const result = await getDocumentAsync({ type: MIME_TYPES_BY_KIND[kind], copyToCacheDirectory });
  if (result.canceled) return null;

  const [asset] = result.assets;
  const uri = copyToCacheDirectory ? asset.uri : await files.copyToCache(asset.uri, asset.name);
  // An Android content provider may report neither the type nor the size.
  const mimeType = asset.mimeType ?? 'application/octet-stream';
  return { uri, name: asset.name, mimeType, sizeBytes: new File(uri).size };
}

export const documentPicker = { pickFile };
