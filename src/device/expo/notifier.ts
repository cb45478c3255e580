import * as Notifications from 'expo-notifications';
import type { Notifier } from '../Notifier';

const CHANNEL_ID = 'low-stock';

async function obtainPermission(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const expoNotifier: Notifier = {
  async notifyLowStock({ title, body, channelName }) {
    // Android shows its permission prompt only once a channel exists. iOS ignores channels.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    if (!(await obtainPermission())) return;

    // Stock changes only while the app is open, where a notification needs a handler to appear.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
