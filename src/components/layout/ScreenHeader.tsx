import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../typography/AppText";

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = false,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function handleBack() {
    // A second press during the transition would also pop the previous screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View
      className={`min-h-14 flex-row items-center py-1 pr-1 ${hasBackButton ? "pl-1" : "pl-4"}`}
    >
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={handleBack}
        />
      )}
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
