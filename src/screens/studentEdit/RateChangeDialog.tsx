import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { AppDialog } from "../../components/dialogs/AppDialog";
import { DateInput } from "../../components/inputs/DateInput";
import { AppText } from "../../components/typography/AppText";
import { getBalance } from "../../domain/billing/balance";
import { getNewestRate } from "../../domain/billing/rates";
import type { Student } from "../../domain/records/types";
import {
  applyStudentInput,
  getDefaultRateEffectiveDate,
  type StudentInput,
} from "../../domain/students/studentChanges";
import { useAction } from "../../hooks/useAction";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import { useInitialRecords } from "../../hooks/useRecords";
import { useToday } from "../../provider/ClockProvider";

interface RateChangeDialogProps {
  student: Student;
  input: StudentInput;
  /** Called without a date to correct all sessions. */
  onConfirm: (effectiveDate?: string) => Promise<void>;
  onClose: () => void;
}

export function RateChangeDialog({
  student,
  input,
  onConfirm,
  onClose,
}: RateChangeDialogProps) {
  const { t } = useTranslation();
  const records = useInitialRecords();
  const today = useToday();
  const { formatRate, formatBalance } = useMoneyLabels();
  const runAction = useAction();
  const [effectiveDate, setEffectiveDate] = useState(() =>
    getDefaultRateEffectiveDate(records, student.id, today),
  );

  const formatResultingBalance = (date?: string) =>
    formatBalance(getBalance(records, applyStudentInput(student, input, date)));

  return (
    <AppDialog
      title={t("rate.changeTitle", { rate: formatRate(getNewestRate(input)) })}
      onDismiss={onClose}
    >
      <DateInput
        label={t("rate.effectiveDate")}
        value={effectiveDate}
        onChange={setEffectiveDate}
      />
      <AppText variant="secondary">
        {t("rate.applyResult", {
          balance: formatResultingBalance(effectiveDate),
        })}
      </AppText>
      <Button
        variant="primary"
        label={t("rate.apply")}
        onPress={() => runAction(() => onConfirm(effectiveDate))}
      />
      <View className="my-1 border-t border-page" />
      <AppText variant="secondary">
        {t("rate.correctResult", { balance: formatResultingBalance() })}
      </AppText>
      <Button
        label={t("rate.correct")}
        onPress={() => runAction(() => onConfirm())}
      />
      <Button variant="plain" label={t("common.cancel")} onPress={onClose} />
    </AppDialog>
  );
}
