// Opens the app's page in Settings, or a URL in another app.
import * as Linking from 'expo-linking';

export const linking = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
