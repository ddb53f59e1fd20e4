import './rendererSetup.js';
import App from '@majung/mobile/App.js';
import { TAB_ROUTES } from '@majung/mobile/navigation/TabNavigator.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildOnboardedStorage } from '../../support/phoneStorage.js';
import { createTestPhone } from './testPhone.js';

async function renderApp({ adapters, simulator }) {
  simulator.setState({ channelNames: undefined });
  render(<App deviceAdapters={adapters} />);
  // The channels are registered once navigation is ready.
  await waitFor(() => expect(simulator.getState().channelNames).toBeDefined(), {
    timeout: 100_000,
  });
}

/** Returns the URL of the tab that `link` opens, or else of Me, which renders faster than Home. */
function getLaunchUrl(link) {
  const tab = TAB_ROUTES.find(({ path }) => `/${path}` === link.split('?')[0]);
  return `majung://${tab?.path ?? 'me'}`;
}

/**
 * Renders the whole app against `server`: as a guest, as `user`, or with `isFreshInstall` before
 * onboarding. It shows Home, or the screen at `link` above the Me tab. Returns the phone of
 * `createTestPhone` with `openLink`, `setConditions` and `restart`.
 */
export async function launchApp(server, { user, settings, conditions, link, isFreshInstall } = {}) {
  const phone = createTestPhone(server.url, conditions);
  if (!isFreshInstall) {
    const { storageValues, secureValues } = buildOnboardedStorage({ user, settings });
    await AsyncStorage.multiSet(Object.entries(storageValues));
    for (const [key, value] of Object.entries(secureValues)) phone.secureValues.set(key, value);
  }

  const openLink = (path) =>
    act(async () => phone.simulator.getState().tapNotification({ link: path }));
  if (link) Linking.getInitialURL.mockResolvedValueOnce(getLaunchUrl(link));
  await renderApp(phone);
  if (link) await openLink(link);

  return {
    ...phone,
    openLink,
    setConditions: (changes) => act(async () => phone.simulator.setState(changes)),

    /** A cold start under changed `conditions`: only what the app has stored survives. */
    async restart(changes = {}) {
      screen.unmount();
      phone.simulator.setState(changes);
      await renderApp(phone);
    },
  };
}

/** Waits until the persisted query cache, which is written at most once a second, holds `text`. */
export async function waitForPersistedCache(text) {
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(text));
}
