import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { Touchable } from "../components/buttons/Touchable";
import { Icon } from "../components/icons/Icon";
import type { TabParams } from "../interfaces/routes";

const TAB_ICONS = {
  Students: "account-group",
  Attendance: "calendar-check",
  Payments: "wallet",
  Earnings: "chart-box",
  More: "view-grid",
} as const;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  navigation: BottomTabBarProps["navigation"];
}

const TabButton = memo(function TabButton({
  name,
  isSelected,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  // Five labels share one row, so they shrink to fit; iOS shows them enlarged on a long press.
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="min-h-14 flex-1 items-center justify-center py-1"
      onPress={() => navigation.navigate(name)}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        color={isSelected ? "actionText" : "muted"}
      />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className={`text-[11px] font-medium ${isSelected ? "text-actionText" : "text-muted"}`}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      className="border-t border-line bg-page"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        role="tablist"
        className="w-full max-w-content flex-row self-center"
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
