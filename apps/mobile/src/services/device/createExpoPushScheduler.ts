import * as Notifications from "expo-notifications";

import type { PushPermission, PushScheduler, ScheduledPush } from "../PushScheduler";

const CHANNEL_ID = "reminders";

export function createExpoPushScheduler(): PushScheduler {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll,
    listScheduled,
    getPushToken,
    subscribeToTaps,
  };
}

async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows the permission prompt only after the app has created a channel.
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? "granted" : "denied";
}

async function schedule(id: string, at: number, title: string, body: string): Promise<void> {
  // Before Android 13 the permission needs no request, so the channel may not exist yet.
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a date trigger back as an interval, so `data` keeps the delivery time.
    content: { title, body, sound: true, data: { at } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

async function listScheduled(): Promise<ScheduledPush[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    at: Number(content.data?.at),
    title: content.title ?? "",
    body: content.body ?? "",
  }));
}

async function getPushToken(): Promise<string | null> {
  try {
    const token = await Notifications.getDevicePushTokenAsync();
    return String(token.data);
  } catch {
    // Android issues no token to an app that is built without Firebase.
    return null;
  }
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The last response is retained, and would be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports the status "denied" before the first request, so `canAskAgain` decides. */
function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}
