import type { ReactNode } from "react";
import { View } from "react-native";

import { useValidationMessage } from "../../hooks/useValidationMessage";
import { AppText } from "../typography/AppText";
import { InlineMessage } from "../typography/InlineMessage";

interface FieldFrameProps {
  label: string;
  /** A ValidationCode. */
  errorCode?: string;
  children: ReactNode;
}

function FieldError({ code }: { code: string }) {
  const getMessage = useValidationMessage();
  return <InlineMessage isError>{getMessage(code)}</InlineMessage>;
}

/** Puts a label above an input and its error below. The input carries the accessible name. */
export function FieldFrame({ label, errorCode, children }: FieldFrameProps) {
  return (
    <View className="gap-1">
      <AppText aria-hidden variant="label" color="muted">
        {label}
      </AppText>
      {children}
      {errorCode !== undefined && <FieldError code={errorCode} />}
    </View>
  );
}
