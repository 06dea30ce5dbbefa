import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { SegmentedControl } from "../../components/buttons/SegmentedControl";
import { EmptyState } from "../../components/layout/EmptyState";
import { getRowPosition } from "../../components/lists/ListRow";
import { RecordList } from "../../components/lists/RecordList";
import { listByStudent } from "../../domain/records/datedIndex";
import type { Student } from "../../domain/records/types";
import { getChargeHistory } from "../../domain/students/chargeHistory";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRecords } from "../../hooks/useRecords";
import { useNow } from "../../provider/ClockProvider";
import { type HistoryItem, HistoryRow } from "./HistoryRow";
import { StudentSummary } from "./StudentSummary";

const HISTORY_TABS = ["sessions", "payments"] as const;

interface StudentDetailPaneProps {
  student: Student;
  /** Shows Edit and Mark inactive, for use without a screen header. */
  showsActions?: boolean;
}

export function StudentDetailPane({
  student,
  showsActions = false,
}: StudentDetailPaneProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useRecords();
  const now = useNow();
  const [tab, setTab] = useState<(typeof HISTORY_TABS)[number]>("sessions");
  const [showsAllUpcoming, setShowsAllUpcoming] = useState(false);

  const studentId = student.id;
  const { items, hiddenCount } =
    tab === "sessions"
      ? getChargeHistory(records, studentId, now, showsAllUpcoming)
      : {
          items: [...listByStudent(records.payments, studentId)].reverse(),
          hiddenCount: 0,
        };

  return (
    <RecordList<HistoryItem>
      data={items}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <StudentSummary student={student} showsActions={showsActions} />
          <SegmentedControl
            label={t("student.history")}
            options={HISTORY_TABS}
            getOptionLabel={(option) => t(`student.${option}`)}
            value={tab}
            onChange={setTab}
          />
          {tab === "sessions" && (
            <ButtonRow>
              {student.status === "active" && (
                <Button
                  grow
                  variant="link"
                  icon="plus"
                  label={t("session.add")}
                  onPress={() =>
                    navigation.navigate("SessionEdit", { studentId })
                  }
                />
              )}
              <Button
                grow
                variant="link"
                icon="plus"
                label={t("adjustment.title")}
                onPress={() =>
                  navigation.navigate("AdjustmentEdit", { studentId })
                }
              />
            </ButtonRow>
          )}
          {hiddenCount > 0 && (
            <Button
              variant="plain"
              icon="chevron-up"
              label={t("student.showLater", { count: hiddenCount })}
              onPress={() => setShowsAllUpcoming(true)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        tab === "sessions" ? (
          <EmptyState
            icon="calendar-blank-outline"
            title={t("student.noSessions")}
          />
        ) : (
          <EmptyState icon="wallet-outline" title={t("student.noPayments")} />
        )
      }
      renderItem={({ item, index }) => (
        <HistoryRow
          item={item}
          student={student}
          {...getRowPosition(index, items.length)}
        />
      )}
    />
  );
}
