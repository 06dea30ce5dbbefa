import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/icons/Icon";
import { METHOD_ICONS } from "../../components/icons/statusStyles";
import { AppText } from "../../components/typography/AppText";
import {
  findSessionPayment,
  getQuickPayment,
  planQuickPayment,
} from "../../domain/billing/payments";
import type { Payment, Session, Student } from "../../domain/records/types";
import { useAction } from "../../hooks/useAction";
import { useCommit } from "../../hooks/useCommit";
import { useRecords } from "../../hooks/useRecords";
import { useMoney } from "../../provider/WorkspaceProvider";

/** Offers to record the payment for `session` in one tap, or shows that it is recorded. */
export function QuickPayment({
  session,
  student,
}: {
  session: Session;
  student: Student;
}) {
  const { t } = useTranslation();
  const records = useRecords();
  const { formatAmount } = useMoney();
  const commitChange = useCommit();
  const runAction = useAction();
  const describePayment = ({
    amount,
    method,
  }: Pick<Payment, "amount" | "method">) =>
    t(`payments.withMethod.${method}`, { amount: formatAmount(amount) });

  const payment = findSessionPayment(records, session);
  if (payment) {
    // As tall as the button, so that nothing moves under a second tap.
    return (
      <View className="min-h-[50px] flex-row items-center justify-center gap-1.5">
        <Icon name="check-circle-outline" color="good" size={18} />
        <AppText variant="label" color="good" className="shrink">
          {t("payments.paid", { payment: describePayment(payment) })}
        </AppText>
      </View>
    );
  }

  const offer = getQuickPayment(records, session, student);
  if (!offer) return null;
  return (
    <Button
      icon={METHOD_ICONS[offer.method]}
      label={t("payments.record", { payment: describePayment(offer) })}
      onPress={() =>
        runAction(() =>
          commitChange(planQuickPayment(session), () => t("payments.saved")),
        )
      }
    />
  );
}
