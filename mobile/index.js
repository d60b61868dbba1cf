// The production entry point: registers the app with the phone's adapters and the server address of this build.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { nativeAdapters } from './adapters/index.js';
import { App } from './App.js';
import { parseApiUrl } from './config/apiUrl.js';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });

registerRootComponent(() => <App adapters={nativeAdapters} apiUrl={apiUrl} />);
