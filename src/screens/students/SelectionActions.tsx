import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { AppText } from "../../components/typography/AppText";
import {
  listEmailRecipients,
  listParentPhoneRecipients,
} from "../../domain/messaging/recipients";
import type { Student } from "../../domain/records/types";
import { useMessaging } from "../../hooks/useMessaging";

export function SelectionActions({ students }: { students: Student[] }) {
  const { t } = useTranslation();
  const { emailStudents, textParents, textParentsOneByOne } = useMessaging();
  const emails = listEmailRecipients(students);
  const phones = listParentPhoneRecipients(students);
  const isEmpty = students.length === 0;
  const isGroupText = phones.recipients.length > 1;

  const emailCounts = [
    t("messaging.emailCount", {
      count: emails.reachableCount,
      total: students.length,
    }),
  ];
  if (emails.viaParentCount > 0)
    emailCounts.push(
      t("messaging.viaParent", { count: emails.viaParentCount }),
    );
  const lines = isEmpty
    ? [t("messaging.selectHint")]
    : [
        emailCounts.join(" · "),
        t("messaging.phoneCount", {
          count: phones.reachableCount,
          total: students.length,
        }),
      ];

  return (
    <>
      <View aria-live="polite">
        {lines.map((line) => (
          <AppText key={line} variant="label">
            {line}
          </AppText>
        ))}
      </View>
      <ButtonRow>
        <Button
          grow
          icon="email-outline"
          label={t("messaging.email")}
          disabled={isEmpty}
          onPress={() => emailStudents(students)}
        />
        <Button
          grow
          icon="message-text-outline"
          label={t("messaging.smsParents")}
          disabled={isEmpty}
          onPress={() => textParents(students)}
        />
        {isGroupText && (
          <Button
            grow
            label={t("messaging.oneByOne")}
            onPress={() => textParentsOneByOne(students)}
          />
        )}
      </ButtonRow>
      {isGroupText && (
        <AppText variant="secondary">{t("messaging.groupWarning")}</AppText>
      )}
    </>
  );
}
