import { memo } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge, StatusBadge } from "../../components/icons/IconBadge";
import { ListRow, type RowPosition } from "../../components/lists/ListRow";
import { PaymentRow } from "../../components/lists/PaymentRow";
import {
  getAdjustmentDebit,
  getMissedFee,
  getSessionPrice,
} from "../../domain/billing/charges";
import type {
  Adjustment,
  Payment,
  Session,
  Student,
} from "../../domain/records/types";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useMoney } from "../../provider/WorkspaceProvider";

export type HistoryItem = Session | Payment | Adjustment;

function SessionRow({
  session,
  student,
  ...position
}: RowPosition & { session: Session; student: Student }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useMoney();
  const { formatStart } = useDateLabels();
  const price = getSessionPrice(session, student);
  const details = [
    t(`status.${session.status}`),
    getMissedFee(session) > 0
      ? t("session.fee")
      : t("session.minutes", { minutes: session.durationMin }),
    session.note,
  ];
  return (
    <ListRow
      leading={<StatusBadge status={session.status} />}
      title={formatStart(session)}
      subtitle={details.filter(Boolean).join(" · ")}
      value={price === undefined ? undefined : formatAmount(price)}
      valueColor={session.status === "scheduled" ? "muted" : "ink"}
      onPress={() =>
        navigation.navigate("SessionEdit", { sessionKey: session })
      }
      {...position}
    />
  );
}

function AdjustmentRow({
  adjustment,
  ...position
}: RowPosition & { adjustment: Adjustment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useMoney();
  const { formatDay } = useDateLabels();
  const isDiscount = adjustment.kind === "discount";
  return (
    <ListRow
      leading={
        <IconBadge
          name={isDiscount ? "tag-minus-outline" : "tag-plus-outline"}
        />
      }
      title={adjustment.label}
      subtitle={`${formatDay(adjustment.date)} · ${t(`adjustment.${adjustment.kind}`)}`}
      value={formatAmount(getAdjustmentDebit(adjustment))}
      valueColor={isDiscount ? "good" : "ink"}
      onPress={() =>
        navigation.navigate("AdjustmentEdit", {
          studentId: adjustment.studentId,
          adjustmentId: adjustment.id,
        })
      }
      {...position}
    />
  );
}

export const HistoryRow = memo(function HistoryRow({
  item,
  student,
  ...position
}: RowPosition & { item: HistoryItem; student: Student }) {
  if ("method" in item) return <PaymentRow payment={item} {...position} />;
  if ("kind" in item) return <AdjustmentRow adjustment={item} {...position} />;
  return <SessionRow session={item} student={student} {...position} />;
});
