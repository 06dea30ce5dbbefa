import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useErrorReporter } from "../../hooks/useAction";
import { useSettings } from "../../hooks/useRecords";
import { useNow } from "../../provider/ClockProvider";
import { useLocale } from "../../provider/LocaleProvider";
import { useServices } from "../../provider/servicesContext";
import { IconButton } from "../buttons/IconButton";
import { FieldFrame } from "./FieldFrame";
import { PickerValue } from "./PickerValue";

const MODE_ICONS = {
  date: "calendar-blank-outline",
  time: "clock-outline",
} as const;

export interface DateInputProps {
  label: string;
  mode?: "date" | "time";
  /** YYYY-MM-DD or HH:mm; empty only if `isOptional`. */
  value: string;
  onChange: (value: string) => void;
  isOptional?: boolean;
  errorCode?: string;
}

export function DateInput({
  label,
  mode = "date",
  value,
  onChange,
  isOptional = false,
  errorCode,
}: DateInputProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { region, formatDate, formatTime } = useLocale();
  const { weekStart } = useSettings();
  const now = useNow();
  const reportError = useErrorReporter();
  const formatValue = mode === "date" ? formatDate : formatTime;
  const valueText = value ? formatValue(value) : t("field.anyDate");
  const isClearable = isOptional && value !== "";

  return (
    <FieldFrame label={label} errorCode={errorCode}>
      <View>
        <DatePicker
          mode={mode}
          value={value}
          defaultValue={now[mode]}
          label={label}
          valueText={valueText}
          weekStart={weekStart}
          uses24HourClock={region.uses24HourClock}
          onChange={onChange}
          onError={(error) => reportError(error, "picker")}
        >
          <PickerValue
            text={valueText}
            isPlaceholder={value === ""}
            hasError={errorCode !== undefined}
            icon={isClearable ? undefined : MODE_ICONS[mode]}
          />
        </DatePicker>
        {isClearable && (
          <View className="absolute right-0 top-[1px]">
            <IconButton
              icon="close"
              label={t("field.clear", { label })}
              onPress={() => onChange("")}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
