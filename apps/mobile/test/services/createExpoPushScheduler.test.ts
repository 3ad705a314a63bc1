import { createExpoPushScheduler } from "@/services/device/createExpoPushScheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock("expo-notifications");
const DELIVERY_MS = Date.parse("2026-10-08T21:00:00Z");
const TAP_RESPONSE = { notification: { request: { identifier: "id-1" } } };

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the system's answer %j means %s", async (answer, expected) => {
  notifications.getPermissionsAsync.mockResolvedValueOnce(answer);

  expect(await createExpoPushScheduler().getPermission()).toBe(expected);
});

test("the Android channel is created before the permission is requested", async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });

  await createExpoPushScheduler().requestPermission();

  const [channelCallOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(requestCallOrder);
});

test("a notification is scheduled by date on an existing channel", async () => {
  await createExpoPushScheduler().schedule("id-1", DELIVERY_MS, "Essay", "Due tomorrow");

  const [channelId] = notifications.setNotificationChannelAsync.mock.calls[0];
  expect(notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: "id-1",
    trigger: { type: "date", date: DELIVERY_MS, channelId },
  });
});

test("a scheduled notification is listed with its time, although iOS reports an interval", async () => {
  const scheduler = createExpoPushScheduler();
  await scheduler.schedule("id-1", DELIVERY_MS, "Essay", "Due tomorrow");
  const [request] = notifications.scheduleNotificationAsync.mock.calls[0];
  notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { ...request, trigger: { type: "timeInterval", seconds: 3600 } },
  ]);

  expect(await scheduler.listScheduled()).toEqual([
    { id: "id-1", at: DELIVERY_MS, title: "Essay", body: "Due tomorrow" },
  ]);
});

test("cancel removes the notification with that id", async () => {
  await createExpoPushScheduler().cancel("id-1");

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id-1");
});

test("cancelAll removes scheduled and delivered notifications", async () => {
  await createExpoPushScheduler().cancelAll();

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("a notification is shown in the foreground too", async () => {
  createExpoPushScheduler();

  const [{ handleNotification }] = notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("the push token is null when the platform issues none", async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("Firebase is missing"));

  expect(await createExpoPushScheduler().getPushToken()).toBeNull();
});

test("a tap is reported with the notification's id", () => {
  const listener = jest.fn();
  createExpoPushScheduler().subscribeToTaps(listener);
  const [reportResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  reportResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith("id-1");
});

test("the tap that launched the app is reported and then cleared", () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  createExpoPushScheduler().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith("id-1");
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
