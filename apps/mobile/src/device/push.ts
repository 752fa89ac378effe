import * as Notifications from "expo-notifications";

import type { MessageNotices } from "./types";

const CHANNEL = "messages";

/** The system's side of a message notification. There is one at most. */
export const messageNotices: MessageNotices = {
  async show(words, channelName) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: CHANNEL,
      content: words,
      trigger: { channelId: CHANNEL },
    });
  },

  clear: () => Notifications.dismissNotificationAsync(CHANNEL),
};
