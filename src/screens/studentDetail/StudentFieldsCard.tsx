import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/typography/AppText";
import { getNewestRate } from "../../domain/billing/rates";
import { shiftDate } from "../../domain/dates/localDate";
import type { Student } from "../../domain/records/types";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import { useLocale } from "../../provider/LocaleProvider";

const TEXT_FIELDS = [
  "phone",
  "email",
  "parentName",
  "parentPhone",
  "parentEmail",
  "addressNotes",
  "notes",
] as const;

/** Lists the student's fields that have a value, and their earlier rates. */
export function StudentFieldsCard({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { formatRate } = useMoneyLabels();

  function listRateRows() {
    const pastRates = [...(student.rateHistory ?? [])].reverse();
    if (!pastRates[0]) return [];
    return [
      {
        label: t("rate.from", {
          date: formatDate(shiftDate(pastRates[0].lastDate, 1)),
        }),
        value: formatRate(getNewestRate(student)),
      },
      ...pastRates.map((rate) => ({
        label: t("rate.until", { date: formatDate(rate.lastDate) }),
        value: formatRate(rate),
      })),
    ];
  }

  const inactiveSince =
    student.status === "inactive" ? student.inactiveSince : undefined;
  const rows = [
    {
      label: t("inactive.filter"),
      value: inactiveSince && formatDate(inactiveSince),
    },
    ...TEXT_FIELDS.map((field) => ({
      label: t(`field.${field}`),
      value: student[field],
    })),
    ...listRateRows(),
  ].filter((row) => row.value);
  if (rows.length === 0) return null;

  return (
    <View className="rounded-card bg-card px-3">
      {rows.map(({ label, value }, index) => (
        <View
          key={index}
          className={`flex-row flex-wrap items-center justify-between gap-x-4 py-2.5 ${index > 0 ? "border-t border-page" : ""}`}
        >
          <AppText variant="secondary">{label}</AppText>
          <AppText selectable className="max-w-full">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
