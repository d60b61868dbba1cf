// The system's share sheet. Both functions also resolve when the user dismisses it.
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from './files.js';

async function shareFile(file) {
  // The recipient sees the name on disk, not `file.name`.
  const hasExpectedName = new File(file.uri).name === file.name;
  const uri = hasExpectedName ? file.uri : await files.copyToCache(file.uri, file.name);
  await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

async function shareText(text) {
  await Share.share({ message: text });
}

export const sharing = { shareFile, shareText };
