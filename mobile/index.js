import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { nativeAdapters } from './device/nativeAdapters.js';

preventAutoHideAsync();

registerRootComponent(function PhoneApp() {
  return <App deviceAdapters={nativeAdapters} />;
});
