import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { mockNativeEvents } from './support/nativeEvents.js';
import { enterText, findHeading, pickDateTime, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();
const emitUrl = mockNativeEvents(Linking);
const emitBackPress = mockNativeEvents(BackHandler);

const receiveUrl = (url) => act(async () => emitUrl({ url }));
const pressBackButton = () => act(async () => emitBackPress());
const querySheetField = () => screen.queryByRole('searchbox');

async function openCitySheet() {
  await launchApp(server, { link: '/weather' });
  await pressControl('Add a city');
  await screen.findByRole('searchbox');
}

/** Returns whether `element` or one of its ancestors has `value` for `propName`. */
function hasInheritedProp(element, propName, value) {
  if (!element) return false;
  return element.props[propName] === value || hasInheritedProp(element.parent, propName, value);
}

test('a deep link opens its screen in the running app', async () => {
  await launchApp(server);
  await receiveUrl('majung://me/languages');
  expect(await findHeading('Languages')).toBeVisible();
});

test('a deep link that launches the app has Home behind it', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('majung://me/languages');
  await launchApp(server);
  await findHeading('Languages');
  await pressControl('Back');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a deep link that launches a new install opens after onboarding', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('majung://me/languages');
  await launchApp(server, { isFreshInstall: true });
  await pressControl('Look around first');
  await pressControl('Continue');
  expect(await findHeading('Languages')).toBeVisible();
});

test('a deep link to no screen leaves the app where it is', async () => {
  await launchApp(server, { link: '/me/languages' });
  await receiveUrl('majung://no/such/screen');
  expect(await findHeading('Languages')).toBeVisible();
});

test('a tapped notification opens its link', async () => {
  const app = await launchApp(server);
  await act(async () => app.simulator.getState().tapNotification({ link: '/me/languages' }));
  expect(await findHeading('Languages')).toBeVisible();
});

test('a tapped notification whose link has no screen shows a notice', async () => {
  const app = await launchApp(server);
  await act(async () => app.simulator.getState().tapNotification({ link: '/no/such/screen' }));
  expect(await screen.findByText('It may have been deleted or hidden.')).toBeOnTheScreen();
});

test('an open sheet is modal for VoiceOver', async () => {
  await openCitySheet();
  expect(hasInheritedProp(querySheetField(), 'accessibilityViewIsModal', true)).toBe(true);
});

test('an open sheet hides its screen from TalkBack', async () => {
  await openCitySheet();
  const backButton = screen.getByLabelText('Back', { includeHiddenElements: true });
  expect(hasInheritedProp(backButton, 'importantForAccessibility', 'no-hide-descendants')).toBe(
    true,
  );
});

test("an app link opens this platform's store", async () => {
  const app = await launchApp(server, { link: '/countries/TH/apps' });
  await pressControl('Grab', 'link');
  expect(app.simulator.getState().openedUrls).toEqual([
    Platform.select({
      ios: 'https://apps.apple.com/app/id647268330',
      android: 'https://play.google.com/store/apps/details?id=com.grabtaxi.passenger',
    }),
  ]);
});

test.each([
  ['Date', '2099-05-01', /May 1/],
  ['Local time', '2099-05-01T07:30', /7:30/],
])("this platform's picker fills the field %s", async (label, value, expectedText) => {
  const name = new RegExp(`^${label}`);
  await launchApp(server, { user: await server.createUser(), link: '/listings/new?type=meetup' });
  await pressControl(name);
  await pickDateTime(value);
  expect(await screen.findByRole('button', { name })).toHaveTextContent(expectedText);
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet and keeps its screen', async () => {
    await openCitySheet();
    await pressBackButton();
    await waitFor(() => expect(querySheetField()).not.toBeOnTheScreen());
    expect(await findHeading('Weather')).toBeVisible();
  });

  test('the back button asks before it leaves an edited form', async () => {
    await launchApp(server, { user: await server.createUser(), link: '/me/profile' });
    await enterText('Display name', '민지');
    await pressBackButton();
    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
}
