// Tests the sharing adapter's calls to expo-sharing and React Native's Share.
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../../adapters/sharing.js';
import { createSourceFile, readText } from './fileFixtures.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_FIELDS = { name: 'Handover.pdf', mimeType: 'application/pdf' };

test('shareFile shares file.uri when the name on disk equals file.name', async () => {
  const { uri } = createSourceFile('%PDF', 'Handover.pdf');

  await sharing.shareFile({ uri, ...FILE_FIELDS });

  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'application/pdf', dialogTitle: 'Handover.pdf' });
});

test('shareFile shares a renamed copy when the name on disk differs', async () => {
  await sharing.shareFile({ uri: createSourceFile('%PDF', 'document.pdf').uri, ...FILE_FIELDS });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(Paths.basename(sharedUri)).toBe('Handover.pdf');
  expect(readText(sharedUri)).toBe('%PDF');
});

test('shareText shares the text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('BX-0001');

  expect(share).toHaveBeenCalledWith({ message: 'BX-0001' });
});
