import {
  SegmentedControl,
  type SegmentedControlProps,
} from "../buttons/SegmentedControl";
import { FieldFrame } from "./FieldFrame";

export function ChoiceInput<T extends string | number>({
  errorCode,
  ...controlProps
}: SegmentedControlProps<T> & { errorCode?: string }) {
  return (
    <FieldFrame label={controlProps.label} errorCode={errorCode}>
      <SegmentedControl {...controlProps} />
    </FieldFrame>
  );
}
