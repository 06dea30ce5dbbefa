import type { ComponentProps } from "react";
import { TextInput } from "react-native-paper";

import { CORNER_RADIUS, MIN_TOUCH_TARGET } from "../../theme/tokens";

const OUTLINE_STYLE = { borderRadius: CORNER_RADIUS };
// Matches a bordered button or segmented control.
const SINGLE_LINE_STYLE = { height: MIN_TOUCH_TARGET + 2 };
const MULTILINE_STYLE = { minHeight: 2 * MIN_TOUCH_TARGET };

export type BaseTextInputProps = ComponentProps<typeof TextInput>;

export function BaseTextInput(props: BaseTextInputProps) {
  return (
    <TextInput
      mode="outlined"
      outlineStyle={OUTLINE_STYLE}
      style={props.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE}
      {...props}
    />
  );
}
