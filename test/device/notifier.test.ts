import * as Notifications from 'expo-notifications';
import { expoNotifier } from '../../src/device/expo/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = {
  title: 'Gel bait is running low',
  body: 'Stock left: 45 g',
  channelName: 'Low stock',
};

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the channel is created before permission is requested', async () => {
  await expoNotifier.notifyLowStock(ALERT);

  const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestOrder,
  );
});

test('a granted permission shows the alert on its channel', async () => {
  await expoNotifier.notifyLowStock(ALERT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: ALERT.title, body: ALERT.body },
    trigger: { channelId: 'low-stock' },
  });
});

test('the handler shows a banner in the foreground', async () => {
  await expoNotifier.notifyLowStock(ALERT);

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a denied permission shows nothing', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expoNotifier.notifyLowStock(ALERT);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
