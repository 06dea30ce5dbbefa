import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, View } from "react-native";

import { useAction } from "../../hooks/useAction";
import { Button } from "../buttons/Button";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";

interface FormScreenProps {
  title: string;
  onSave: () => Promise<void>;
  children: ReactNode;
}

/** Save is in the header, where the keyboard cannot cover it. */
export function FormScreen({ title, onSave, children }: FormScreenProps) {
  const { t } = useTranslation();
  const runAction = useAction();

  const saveButton = (
    <View className="pl-2 pr-3">
      <Button
        variant="primary"

        label={t("common.save")}
        onPress={() => runAction(onSave)}
      />
    </View>
  );

  // iOS insets the scroll view itself; an edge-to-edge Android window does not shrink for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === "android"}
      className="flex-1"
    >
      <Screen title={title} headerActions={saveButton}>
        <ScrollContent>{children}</ScrollContent>
      </Screen>
    </KeyboardAvoidingView>
  );
}
