import { useTranslation } from "react-i18next";

import {
  addressEmail,
  buildMailtoUrl,
  type EmailDraft,
  listEmailRecipients,
  listParentPhoneRecipients,
  type RecipientList,
} from "../domain/messaging/recipients";
import type { Student } from "../domain/records/types";
import { getFullName } from "../domain/students/studentQueries";
import { useFeedback } from "../provider/feedback";
import { useServices } from "../provider/servicesContext";
import { useAction } from "./useAction";

type EmailContent = Pick<EmailDraft, "subject" | "body">;

const listAddresses = ({ recipients }: RecipientList) =>
  recipients.map(({ address }) => address);

/** Opens the system's composers. The user sends; the app never does. */
export function useMessaging() {
  const { t } = useTranslation();
  const { messaging } = useServices();
  const { showNotice, showPrompt, askConfirmation } = useFeedback();
  const runAction = useAction("message");

  async function composeEmail(
    addresses: string[],
    content?: EmailContent,
  ): Promise<void> {
    if (addresses.length === 0) return showNotice(t("messaging.noEmail"));
    const draft = { ...addressEmail(addresses), ...content };
    if ((await messaging.composeEmail(draft)) === "closed") return;

    const isConfirmed = await askConfirmation({
      title: t("messaging.unavailable"),
      confirmLabel: t("messaging.tryAnotherApp"),
      variant: "primary",
    });
    if (
      isConfirmed &&
      (await messaging.openMailtoUrl(buildMailtoUrl(draft))) === "unavailable"
    ) {
      showNotice(t("messaging.noMailApp"));
    }
  }

  /** Resolves to whether a composer opened. */
  async function composeSms(
    phoneNumbers: string[],
    body = "",
  ): Promise<boolean> {
    if (phoneNumbers.length === 0) {
      showNotice(t("messaging.noPhone"));
      return false;
    }
    const result = await messaging.composeSms(phoneNumbers, body);
    if (result === "unavailable")
      await showPrompt({ title: t("messaging.unavailable") });
    return result === "closed";
  }

  async function composeSmsSequence({
    recipients,
  }: RecipientList): Promise<void> {
    for (const [index, { address, student }] of recipients.entries()) {
      const answer = await showPrompt({
        title: t("messaging.sequenceTitle", {
          position: index + 1,
          total: recipients.length,
        }),
        paragraphs: [
          student.parentName ??
            t("messaging.parentOf", { name: getFullName(student) }),
          address,
        ],
        choices: [
          {
            label: t("messaging.writeText"),
            value: "compose",
            variant: "primary",
          },
          { label: t("common.skip"), value: "skip" },
        ],
        dismissLabel: t("messaging.stop"),
      });
      if (!answer) return;
      if (answer === "compose" && !(await composeSms([address]))) return;
    }
  }

  return {
    composeEmail,
    composeSms,
    emailStudents: (students: Student[]) =>
      runAction(() =>
        composeEmail(listAddresses(listEmailRecipients(students))),
      ),
    textParents: (students: Student[]) =>
      runAction(() =>
        composeSms(listAddresses(listParentPhoneRecipients(students))),
      ),
    textParentsOneByOne: (students: Student[]) =>
      runAction(() => composeSmsSequence(listParentPhoneRecipients(students))),
  };
}
