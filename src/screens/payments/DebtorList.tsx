import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/icons/Icon";
import { getRowPosition, ListRow } from "../../components/lists/ListRow";
import { AppText } from "../../components/typography/AppText";
import { SectionTitle } from "../../components/typography/SectionTitle";
import { listDebtors } from "../../domain/billing/balance";
import { sumAmounts } from "../../domain/money/arithmetic";
import type { Records } from "../../domain/records/records";
import { getFullName } from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useMoney } from "../../provider/WorkspaceProvider";

const COLLAPSED_ROW_COUNT = 4;

export const DebtorList = memo(function DebtorList({
  records,
}: {
  records: Records;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useMoney();
  const [isExpanded, setIsExpanded] = useState(false);
  const debtors = listDebtors(records);
  if (debtors.length === 0) return null;
  const visibleDebtors = isExpanded
    ? debtors
    : debtors.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View
      role="group"
      aria-label={t("payments.debtors")}
      className="mb-2 gap-2"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <SectionTitle>{t("payments.debtors")}</SectionTitle>
        <AppText variant="section" color="actionText">
          {formatAmount(sumAmounts(debtors))}
        </AppText>
      </View>
      <View>
        {visibleDebtors.map(({ student, amount }, index) => (
          <ListRow
            key={student.id}
            title={getFullName(student)}
            subtitle={
              student.status === "inactive" ? t("student.inactive") : undefined
            }
            value={formatAmount(amount)}
            valueColor="actionText"
            trailing={<Icon name="chevron-right" />}
            onPress={() =>
              navigation.navigate("StudentDetail", { studentId: student.id })
            }
            {...getRowPosition(index, visibleDebtors.length)}
          />
        ))}
      </View>
      {debtors.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={
            isExpanded
              ? t("common.showFewer")
              : t("common.showAll", { total: debtors.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
});
