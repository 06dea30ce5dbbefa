import {
  composeAsync,
  isAvailableAsync as isMailAvailableAsync,
} from "expo-mail-composer";
import {
  isAvailableAsync as isSmsAvailableAsync,
  sendSMSAsync,
} from "expo-sms";
import { Linking, Platform } from "react-native";

import type { MessagingService } from "../interfaces/services";

export const messagingService: MessagingService = {
  async composeEmail({ to, bcc, subject, body }) {
    if (!(await isMailAvailableAsync())) return "unavailable";
    await composeAsync({
      recipients: to,
      bccRecipients: bcc,
      subject,
      body,
    });
    return "closed";
  },

  async composeSms(phoneNumbers, body) {
    if (!(await isSmsAvailableAsync())) return "unavailable";
    try {
      await sendSMSAsync(phoneNumbers, body);
    } catch (error) {
      // Android's availability check covers only the hardware; without an SMS app the call rejects.
      if (Platform.OS === "android") return "unavailable";
      throw error;
    }
    return "closed";
  },

  async openMailtoUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      return "unavailable";
    }
    return "closed";
  },
};
