import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { AppText } from "../../components/typography/AppText";
import { listInRange } from "../../domain/records/datedIndex";
import type { Records } from "../../domain/records/records";
import {
  FULL_VIEW_RANGE,
  planViewRangeChange,
} from "../../domain/schedule/viewRange";
import { useAction } from "../../hooks/useAction";
import { useCommit } from "../../hooks/useCommit";
import type { CalendarCursor } from "./useCalendarCursor";

export function RangeBanner({
  records,
  cursor,
}: {
  records: Records;
  cursor: CalendarCursor;
}) {
  const { t } = useTranslation();
  const commitChange = useCommit();
  const runAction = useAction();
  const hiddenCount = listInRange(records.sessions, cursor.week).filter(
    ({ date }) => !cursor.visibleDates.includes(date),
  ).length;

  return (
    <View className="mx-4 mb-2 flex-row items-center rounded-card bg-card pl-3">
      <View className="flex-1 py-1">
        <AppText variant="label">{t("range.active")}</AppText>
        {hiddenCount > 0 && (
          <AppText variant="secondary">
            {t("range.hidden", { count: hiddenCount })}
          </AppText>
        )}
      </View>
      <Button
        variant="link"
        label={t("range.reset")}
        onPress={() =>
          runAction(() =>
            commitChange(planViewRangeChange(FULL_VIEW_RANGE), () =>
              t("range.resetNotice"),
            ),
          )
        }
      />
    </View>
  );
}
