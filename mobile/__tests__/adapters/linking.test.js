// Tests the linking adapter's calls to expo-linking.
import { openSettings, openURL } from 'expo-linking';
import { linking } from '../../adapters/linking.js';

jest.mock('expo-linking');

test('openSettings opens the settings of the app', async () => {
  await linking.openSettings();

  expect(openSettings).toHaveBeenCalledWith();
});

test('openUrl opens the URL', async () => {
  await linking.openUrl('geo:51.9,4.1');

  expect(openURL).toHaveBeenCalledWith('geo:51.9,4.1');
});
