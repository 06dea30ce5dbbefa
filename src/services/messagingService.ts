import * as MailComposer from "expo-mail-composer";
import * as SMS from "expo-sms";
import { Linking, Platform } from "react-native";

import type { MessagingService } from "../interfaces/services";

export const messagingService: MessagingService = {
  async composeEmail({ to, bcc, subject, body }) {
    if (!(await MailComposer.isAvailableAsync())) return "unavailable";
    await MailComposer.composeAsync({
      recipients: to,
      bccRecipients: bcc,
      subject,
      body,
    });
    return "closed";
  },

  async composeSms(phoneNumbers, body) {
    if (!(await SMS.isAvailableAsync())) return "unavailable";
    try {
      await SMS.sendSMSAsync(phoneNumbers, body);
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
