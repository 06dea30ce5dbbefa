import { memo } from "react";
import { useTranslation } from "react-i18next";

import type { Payment } from "../../domain/records/types";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useMoney } from "../../provider/WorkspaceProvider";
import { IconBadge } from "../icons/IconBadge";
import { METHOD_ICONS } from "../icons/statusStyles";
import { ListRow, type RowPosition } from "./ListRow";

interface PaymentRowProps extends RowPosition {
  payment: Payment;
  /** Omitted in the list of one student. */
  studentName?: string;
}

export const PaymentRow = memo(function PaymentRow({
  payment,
  studentName,
  ...position
}: PaymentRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useMoney();
  const { formatDay } = useDateLabels();
  const day = formatDay(payment.date);
  const details = [
    studentName && day,
    t(`method.${payment.method}`),
    payment.note,
  ];

  return (
    <ListRow
      leading={<IconBadge name={METHOD_ICONS[payment.method]} />}
      title={studentName ?? day}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatAmount(payment.amount)}
      onPress={() =>
        navigation.navigate("PaymentEdit", { paymentKey: payment })
      }
      {...position}
    />
  );
});
