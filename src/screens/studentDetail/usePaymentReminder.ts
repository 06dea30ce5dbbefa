import { useTranslation } from "react-i18next";

import {
  getBillingContact,
  listReminderChannels,
} from "../../domain/messaging/recipients";
import type { Student } from "../../domain/records/types";
import { getFullName } from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import { useMessaging } from "../../hooks/useMessaging";
import { useSettings } from "../../hooks/useRecords";
import { useFeedback } from "../../provider/feedback";
import { useMoney } from "../../provider/WorkspaceProvider";

/** Returns a function that opens a draft asking for `amountDue`. */
export function usePaymentReminder(student: Student, amountDue: number) {
  const { t } = useTranslation();
  const { tutorName, paymentInstructions } = useSettings();
  const { formatAmount } = useMoney();
  const { composeEmail, composeSms } = useMessaging();
  const { showNotice, showPrompt } = useFeedback();
  const runAction = useAction("message");

  async function chooseChannel() {
    const channels = listReminderChannels(student);
    if (channels.length === 0) showNotice(t("reminder.noContact"));
    if (channels.length < 2) return channels[0];
    return showPrompt({
      title: t("reminder.channelTitle"),
      choices: channels.map((channel) => ({
        label: t(`messaging.${channel}`),
        value: channel,
      })),
    });
  }

  return () =>
    runAction(async () => {
      const name = getFullName(student);
      const body = [
        t("reminder.body", { name, amount: formatAmount(amountDue) }),
        paymentInstructions,
        t("reminder.thanks"),
        tutorName,
      ]
        .filter(Boolean)
        .join("\n");
      const { emails, phoneNumbers } = getBillingContact(student);
      const channel = await chooseChannel();
      if (channel === "email")
        await composeEmail(emails, {
          subject: t("reminder.subject", { name }),
          body,
        });
      if (channel === "sms") await composeSms(phoneNumbers, body);
    });
}
