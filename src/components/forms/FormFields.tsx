import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMoney } from "../../provider/WorkspaceProvider";
import type { SegmentedControlProps } from "../buttons/SegmentedControl";
import {
  BaseTextInput,
  type BaseTextInputProps,
} from "../inputs/BaseTextInput";
import { ChoiceInput } from "../inputs/ChoiceInput";
import { DateInput, type DateInputProps } from "../inputs/DateInput";
import { FieldFrame } from "../inputs/FieldFrame";
import { StudentSelect } from "../inputs/StudentSelect";

// Each component binds one input of the kit to a field of react-hook-form.

const KEYBOARD_PRESETS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
  note: { multiline: true },
} satisfies Record<string, BaseTextInputProps>;

interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface TextFieldProps {
  label: string;
  kind?: keyof typeof KEYBOARD_PRESETS;
  /** Shown after the label, such as "minutes". */
  unit?: string;
  placeholder?: string;
  autoFocus?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind = "text",
  unit,
  ...inputProps
}: FieldProps<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame
      label={unit ? `${label} (${unit})` : label}
      errorCode={error?.message}
    >
      <BaseTextInput
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={unit}
        autoComplete="off"
        value={value}
        onChangeText={onChange}
        error={error !== undefined}
        {...KEYBOARD_PRESETS[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function AmountField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Omit<TextFieldProps, "kind" | "unit">,
) {
  const { currency } = useMoney();
  return <TextField {...props} kind="decimal" unit={currency} />;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> &
  Pick<DateInputProps, "label" | "mode" | "isOptional">) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      errorCode={fieldState.error?.message}
    />
  );
}

export function ChoiceField<
  Values extends FieldValues,
  Output,
  Choice extends string,
>({
  control,
  name,
  ...controlProps
}: FieldProps<Values, Output> &
  Omit<SegmentedControlProps<Choice>, "value" | "onChange">) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceInput<Choice>
      {...controlProps}
      value={field.value}
      onChange={field.onChange}
      errorCode={fieldState.error?.message}
    />
  );
}

interface StudentFieldProps {
  includesInactive?: boolean;
  onChange?: (studentId: string, previousStudentId: string) => void;
}

export function StudentField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...selectProps
}: FieldProps<Values, Output> & StudentFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange: setValue },
    fieldState,
  } = useController({ control, name });

  function handleChange(studentId: string) {
    setValue(studentId);
    onChange?.(studentId, value);
  }

  return (
    <FieldFrame
      label={t("field.student")}
      errorCode={fieldState.error?.message}
    >
      <StudentSelect
        {...selectProps}
        ref={ref}
        value={value}
        onChange={handleChange}
        hasError={fieldState.invalid}
      />
    </FieldFrame>
  );
}
