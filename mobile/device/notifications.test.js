import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { id: 'thread/1', channelId: 'messages', title: 'Ploy', link: '/threads/1' };

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const getScheduledRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

function subscribeToTaps() {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('Android 13, which reports denied before its first prompt, is undetermined', async () => {
  const response = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await notifications.getPermission()).toBe('undetermined');
});

test('channels are created on Android only', async () => {
  await notifications.registerChannels({ messages: '채팅' });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['messages', { name: '채팅', importance: 6 }]], ios: [] }),
  );
});

test('a notification without a date is shown at once on its channel', async () => {
  await notifications.scheduleNotification(MESSAGE);
  expect(getScheduledRequest().trigger).toEqual({ channelId: 'messages' });
});

test('a notification with a date gets a date trigger', async () => {
  const date = new Date('2030-01-01T02:00:00Z');
  await notifications.scheduleNotification({ ...MESSAGE, date });
  expect(getScheduledRequest().trigger).toEqual({ type: 'date', date, channelId: 'messages' });
});

test('a tap reports the link that the notification was scheduled with', async () => {
  const listener = subscribeToTaps();
  await notifications.scheduleNotification(MESSAGE);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: { request: getScheduledRequest() } });
  expect(listener.mock.calls).toEqual([['/threads/1']]);
});

test('the tap that launched the app is reported', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ link: '/inbox' }));
  expect(subscribeToTaps().mock.calls).toEqual([['/inbox']]);
});

test('the tap that launched the app is cleared, so that no later subscriber repeats it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ link: '/inbox' }));
  subscribeToTaps();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([[null], [{}]])('a tap whose data is %j is ignored', (data) => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(data));
  expect(subscribeToTaps()).not.toHaveBeenCalled();
});
