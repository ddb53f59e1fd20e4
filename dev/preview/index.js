import '@expo/metro-runtime';
import App from '@majung/mobile/App.js';
import { i18n } from '@majung/mobile/locales/index.js';
import { registerRootComponent } from 'expo';
import { loadBrowserAdapters } from './browserAdapters.js';
import { storeSampleTrip } from './sampleTrip.js';

i18n.on('missingKey', (_languages, _namespace, key) =>
  console.error(`Missing translation: ${key}`),
);

loadBrowserAdapters().then((browserAdapters) => {
  window.majungStoreSampleTrip = (options) => storeSampleTrip(browserAdapters, options);
  registerRootComponent(function PreviewApp() {
    return <App deviceAdapters={browserAdapters} />;
  });
});
