import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { AlarmAccess } from "@photo-vault/vault";

import type { AlarmWords, DeviceAlarms } from "./types";

const CHANNEL = "reminders";
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

const accessOf = ({ granted, status }: Notifications.NotificationPermissionsStatus): AlarmAccess =>
  granted ? "granted" : status === "undetermined" ? "notAsked" : "denied";

/** iOS follows the wall clock into another time zone by itself. Android knows only instants. */
function triggerAt(time: number): Notifications.SchedulableNotificationTriggerInput {
  if (Platform.OS !== "ios") return { type: DATE, date: time, channelId: CHANNEL };
  const date = new Date(time);
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

export function createAlarms(words: () => AlarmWords): DeviceAlarms {
  // Android 13 shows its question only once a channel exists.
  const makeChannel = () =>
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: words().title,
      importance: Notifications.AndroidImportance.DEFAULT,
    });

  // Without a handler, nothing shows while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    access: async () => accessOf(await Notifications.getPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    async request() {
      await makeChannel();
      return accessOf(await Notifications.requestPermissionsAsync());
    },

    async replace(times) {
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        // Android may be late with one that is due, which must still show.
        const [channel, time] = identifier.split("/");
        const isLate = Platform.OS !== "ios" && Number(time) <= Date.now();
        if (channel === CHANNEL && !isLate) {
          await Notifications.cancelScheduledNotificationAsync(identifier);
        }
      }
      if (times.length > 0) await makeChannel();
      for (const time of times) {
        await Notifications.scheduleNotificationAsync({
          identifier: `${CHANNEL}/${time}`,
          content: words(),
          trigger: triggerAt(time),
        });
      }
    },
  };
}
