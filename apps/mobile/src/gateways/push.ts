import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

import type { PushGateway, PushMessage, PushTarget } from './pushGateway';

const TOKEN_KEY = 'push-token';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function contentOf({ title, body, target }: PushMessage): Notifications.NotificationContentInput {
  return { title, body, data: target };
}

function messageOf({ request: { content } }: Notifications.Notification): PushMessage {
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    target: content.data as PushTarget,
  };
}

async function isAllowed(): Promise<boolean> {
  const permission = await Notifications.getPermissionsAsync();
  const isUnasked = permission.status === Notifications.PermissionStatus.UNDETERMINED;
  return (isUnasked ? await Notifications.requestPermissionsAsync() : permission).granted;
}

/** Two replacements at once would leave the reminders of both. */
let replacing: Promise<unknown> = Promise.resolve();

/** No vendor relays anything: news comes over our live connection and is shown locally. */
export const push: PushGateway = {
  async register() {
    if (!(await isAllowed())) return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `live:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(messageOf(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    function open({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(messageOf(notification).target);
    }
    // The tap that launched the app came before anyone was listening.
    const launch = Notifications.getLastNotificationResponse();
    if (launch) open(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async show(message) {
    await Notifications.scheduleNotificationAsync({ content: contentOf(message), trigger: null });
  },

  async setReminders(reminders) {
    async function replace(): Promise<void> {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: contentOf(reminder),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Date.now() + reminder.delayMs,
          },
        });
      }
    }
    replacing = replacing.then(replace, replace);
    await replacing;
  },
};
