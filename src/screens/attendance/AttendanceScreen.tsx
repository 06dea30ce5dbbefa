import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { IconButton } from "../../components/buttons/IconButton";
import { SegmentedControl } from "../../components/buttons/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { PeriodStepper } from "../../components/periods/PeriodStepper";
import { isViewRangeActive } from "../../domain/schedule/viewRange";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useRecords } from "../../hooks/useRecords";
import { AddSessionButton } from "./AddSessionButton";
import { CopyWeekDialog } from "./CopyWeekDialog";
import { DayAgenda } from "./DayAgenda";
import { RangeBanner } from "./RangeBanner";
import { type CalendarMode, useCalendarCursor } from "./useCalendarCursor";
import { WeekTimetable } from "./WeekTimetable";

const CALENDAR_MODES: CalendarMode[] = ["week", "day"];

const HeaderActions = memo(function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon="beach"
        label={t("timeOff.title")}
        onPress={() => navigation.navigate("TimeOff")}
      />
      <IconButton
        icon="calendar-range"
        label={t("range.title")}
        onPress={() => navigation.navigate("CalendarRange")}
      />
    </>
  );
});

export function AttendanceScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const { formatLongDay, formatWeek } = useDateLabels();
  const cursor = useCalendarCursor(
    records.viewRange,
    records.settings.weekStart,
  );
  const [mode, setMode] = useState<CalendarMode>("week");
  const [isCopyDialogOpen, setIsCopyDialogOpen] = useState(false);

  const footer = mode === "week" && (
    <ButtonRow>
      <Button
        grow
        icon="content-copy"
        label={t("copyWeek.open")}
        onPress={() => setIsCopyDialogOpen(true)}
      />
      <AddSessionButton date={cursor.date} />
    </ButtonRow>
  );

  return (
    <Screen
      isTab
      title={t("tabs.Attendance")}
      headerActions={<HeaderActions />}
      footer={footer}
    >
      <View className="flex-row flex-wrap items-center gap-x-6 gap-y-1 px-4 py-1">
        <View className="max-w-full grow basis-[300px]">
          <SegmentedControl
            label={t("attendance.view")}
            options={CALENDAR_MODES}
            getOptionLabel={(option) => t(`period.${option}`)}
            value={mode}
            onChange={setMode}
          />
        </View>
        <View className="max-w-full grow basis-[300px]">
          <PeriodStepper
            unit={mode}
            label={
              mode === "week"
                ? formatWeek(cursor.week)
                : formatLongDay(cursor.date)
            }
            hasPrevious={cursor.canStep(mode, -1)}
            hasNext={cursor.canStep(mode, 1)}
            onStep={(direction) => cursor.stepBy(mode, direction)}
            onToday={() => cursor.selectDate(undefined)}
          />
        </View>
      </View>
      {isViewRangeActive(records.viewRange) && (
        <RangeBanner records={records} cursor={cursor} />
      )}
      {mode === "week" ? (
        <WeekTimetable records={records} cursor={cursor} />
      ) : (
        <DayAgenda records={records} cursor={cursor} />
      )}
      {isCopyDialogOpen && (
        <CopyWeekDialog
          week={cursor.week}
          onClose={() => setIsCopyDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
