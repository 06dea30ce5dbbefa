import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { CheckboxRow } from "../../components/buttons/CheckboxRow";
import { DateField } from "../../components/forms/FormFields";
import { FormScreen } from "../../components/forms/FormScreen";
import { FieldFrame } from "../../components/inputs/FieldFrame";
import { FieldRow } from "../../components/inputs/FieldRow";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/typography/AppText";
import { getWeekday } from "../../domain/dates/localDate";
import { getPeriodRange, listWeekDates } from "../../domain/dates/periods";
import { viewRangeFormSchema } from "../../domain/forms/scheduleForms";
import type { ViewRange } from "../../domain/records/types";
import {
  FULL_VIEW_RANGE,
  listVisibleWeekdays,
  planViewRangeChange,
} from "../../domain/schedule/viewRange";
import { useAction } from "../../hooks/useAction";
import { useFormCommit } from "../../hooks/useFormCommit";
import { useInitialRecords } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useToday } from "../../provider/ClockProvider";
import { useLocale } from "../../provider/LocaleProvider";

export function CalendarRangeScreen() {
  const { t } = useTranslation();
  const { viewRange, settings } = useInitialRecords();
  const { formatDate } = useLocale();
  const runAction = useAction();
  const weekDates = listWeekDates(
    getPeriodRange("week", useToday(), settings.weekStart),
  );

  const { control, handleSubmit, formState } = useSchemaForm(
    () => viewRangeFormSchema,
    {
      startDate: viewRange.startDate ?? "",
      endDate: viewRange.endDate ?? "",
      weekdays: listVisibleWeekdays(viewRange),
    },
  );
  const weekdays = useController({ control, name: "weekdays" });
  const commitAndLeave = useFormCommit(formState.isDirty);

  async function saveRange(range: ViewRange) {
    await commitAndLeave(planViewRangeChange(range));
  }

  function setWeekdayVisible(weekday: number, isVisible: boolean) {
    const otherWeekdays = weekdays.field.value.filter(
      (other) => other !== weekday,
    );
    weekdays.field.onChange(
      isVisible ? [...otherWeekdays, weekday].sort() : otherWeekdays,
    );
  }

  return (
    <FormScreen title={t("range.title")} onSave={handleSubmit(saveRange)}>
      <AppText color="muted">{t("range.explanation")}</AppText>
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t("field.startDate")}
          isOptional
        />
        <DateField
          control={control}
          name="endDate"
          label={t("field.endDate")}
          isOptional
        />
      </FieldRow>
      <FieldFrame
        label={t("range.weekdays")}
        errorCode={weekdays.fieldState.error?.message}
      >
        <Card role="group" aria-label={t("range.weekdays")}>
          {weekDates.map((date) => (
            <CheckboxRow
              key={date}
              label={formatDate(date, "longWeekday")}
              isChecked={weekdays.field.value.includes(getWeekday(date))}
              onChange={(isChecked) =>
                setWeekdayVisible(getWeekday(date), isChecked)
              }
            />
          ))}
        </Card>
      </FieldFrame>
      <Button
        icon="restore"
        label={t("range.reset")}
        onPress={() => runAction(() => saveRange(FULL_VIEW_RANGE))}
      />
    </FormScreen>
  );
}
