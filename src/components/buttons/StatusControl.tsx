import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SESSION_STATUSES } from "../../domain/records/constants";
import type { SessionStatus } from "../../domain/records/types";
import { Icon } from "../icons/Icon";
import { STATUS_STYLES } from "../icons/statusStyles";
import { AppText } from "../typography/AppText";
import { memoizeControl } from "./memoizeControl";
import { Touchable } from "./Touchable";

interface StatusOptionProps {
  status: SessionStatus;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

const StatusOption = memoizeControl(function StatusOption({
  status,
  label,
  isSelected,
  onPress,
}: StatusOptionProps) {
  const { icon, backgroundClass } = STATUS_STYLES[status];
  const color = isSelected ? "onStatus" : "ink";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-12 min-w-[22%] grow items-center justify-center rounded-block px-0.5 py-1.5 ${isSelected ? backgroundClass : "bg-field"}`}
      onPress={onPress}
    >
      <Icon name={icon} color={color} size={18} />
      <AppText variant="caption" color={color} className="font-medium">
        {label}
      </AppText>
    </Touchable>
  );
});

interface StatusControlProps {
  value: SessionStatus;
  onChange: (status: SessionStatus) => void;
}

export function StatusControl({ value, onChange }: StatusControlProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("field.status")}
      className="flex-row flex-wrap gap-1"
    >
      {SESSION_STATUSES.map((status) => (
        <StatusOption
          key={status}
          status={status}
          label={t(`status.${status}`)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </View>
  );
}
