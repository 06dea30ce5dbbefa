import { Icon } from "../icons/Icon";
import { AppText } from "../typography/AppText";
import { Touchable } from "./Touchable";

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"} />
  );
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      className="min-h-12 flex-row items-center gap-3"
      onPress={() => onChange(!isChecked)}
    >
      <CheckboxIcon isChecked={isChecked} />
      <AppText className="shrink">{label}</AppText>
    </Touchable>
  );
}
