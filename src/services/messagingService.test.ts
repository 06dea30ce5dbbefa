import * as MailComposer from "expo-mail-composer";
import * as SMS from "expo-sms";
import { Linking, Platform } from "react-native";

import { createCodedError } from "../../test/fakes/codedError";
import { describeOnPlatform } from "../../test/platforms";
import { messagingService } from "./messagingService";

jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(),
}));
jest.mock("expo-sms", () => ({
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(),
}));

describe("email", () => {
  const draft = {
    to: [],
    bcc: ["a@example.org", "b@example.org"],
    subject: "Subject",
    body: "Body",
  };

  test("passes the draft to the composer", async () => {
    await messagingService.composeEmail(draft);
    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: [],
      bccRecipients: draft.bcc,
      subject: "Subject",
      body: "Body",
    });
  });

  test.each(
    Platform.select({ ios: ["sent", "saved", "cancelled"], android: ["sent"] }),
  )("reports status %s only as closed", async (status) => {
    MailComposer.composeAsync.mockResolvedValueOnce({ status });
    expect(await messagingService.composeEmail(draft)).toBe("closed");
  });

  test("is unavailable without a mail account", async () => {
    MailComposer.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await messagingService.composeEmail(draft)).toBe("unavailable");
  });

  test("rejects if the composer fails", async () => {
    MailComposer.composeAsync.mockRejectedValueOnce(
      createCodedError("ERR_SENDING_FAILED"),
    );
    await expect(messagingService.composeEmail(draft)).rejects.toThrow(
      "ERR_SENDING_FAILED",
    );
  });

  test("a mailto URL without a handler is unavailable", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
    expect(await messagingService.openMailtoUrl("mailto:a@example.org")).toBe(
      "unavailable",
    );
  });
});

describe("SMS", () => {
  const composeSms = () => messagingService.composeSms(["111", "222"], "Body");

  test("opens one composer for all numbers", async () => {
    await composeSms();
    expect(SMS.sendSMSAsync.mock.calls).toEqual([[["111", "222"], "Body"]]);
  });

  test.each(
    Platform.select({ ios: ["sent", "cancelled"], android: ["unknown"] }),
  )("reports result %s only as closed", async (result) => {
    SMS.sendSMSAsync.mockResolvedValueOnce({ result });
    expect(await composeSms()).toBe("closed");
  });

  test("is unavailable without telephony", async () => {
    SMS.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await composeSms()).toBe("unavailable");
  });

  describeOnPlatform("android", () => {
    test("is unavailable without an SMS app", async () => {
      SMS.sendSMSAsync.mockRejectedValueOnce(
        new Error("No messaging application available"),
      );
      expect(await composeSms()).toBe("unavailable");
    });
  });

  describeOnPlatform("ios", () => {
    test("rejects if sending fails", async () => {
      SMS.sendSMSAsync.mockRejectedValueOnce(new Error("sending failed"));
      await expect(composeSms()).rejects.toThrow("sending failed");
    });
  });
});
