import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from "../../components/buttons/FloatingAddButton";
import { StudentSelect } from "../../components/inputs/StudentSelect";
import { EmptyState } from "../../components/layout/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { getRowPosition } from "../../components/lists/ListRow";
import { PaymentRow } from "../../components/lists/PaymentRow";
import { RecordList } from "../../components/lists/RecordList";
import { PeriodPicker } from "../../components/periods/PeriodPicker";
import { AppText } from "../../components/typography/AppText";
import { SectionTitle } from "../../components/typography/SectionTitle";
import { PERIOD_UNITS } from "../../domain/dates/periods";
import { sumAmounts } from "../../domain/money/arithmetic";
import { listInRange } from "../../domain/records/datedIndex";
import { getStudent } from "../../domain/records/records";
import { getFullName } from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { usePeriod } from "../../hooks/usePeriod";
import { useRecords } from "../../hooks/useRecords";
import { useMoney } from "../../provider/WorkspaceProvider";
import { DebtorList } from "./DebtorList";

const PERIOD_KINDS = [...PERIOD_UNITS, "all"] as const;

export function PaymentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useRecords();
  const { formatAmount } = useMoney();
  const period = usePeriod("month");
  const [selectedStudentId, setSelectedStudentId] = useState("");

  // The filter lapses if its student is deleted.
  const studentId = records.students.get(selectedStudentId)?.id;
  const payments = useMemo(
    () => listInRange(records.payments, period.range, studentId).reverse(),
    [records.payments, period.range, studentId],
  );

  return (
    <Screen isTab title={t("tabs.Payments")}>
      <RecordList
        data={payments}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <View className="gap-2 pb-2 pt-1">
            <DebtorList records={records} />
            <PeriodPicker period={period} kinds={PERIOD_KINDS} />
            <StudentSelect
              allowsAll
              includesInactive
              value={studentId ?? ""}
              onChange={setSelectedStudentId}
            />
            <View
              role="group"
              aria-label={t("common.total")}
              className="mt-2 flex-row flex-wrap justify-between gap-x-3"
            >
              <SectionTitle>
                {t("count.payments", { count: payments.length })}
              </SectionTitle>
              <AppText variant="section">
                {formatAmount(sumAmounts(payments))}
              </AppText>
            </View>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="wallet-outline"
            title={t("payments.empty")}
            message={t("payments.emptyMessage")}
          />
        }
        renderItem={({ item, index }) => (
          <PaymentRow
            payment={item}
            studentName={getFullName(getStudent(records, item.studentId))}
            {...getRowPosition(index, payments.length)}
          />
        )}
      />
      <FloatingAddButton
        label={t("payments.add")}
        onPress={() => navigation.navigate("PaymentEdit", { studentId })}
      />
    </Screen>
  );
}
