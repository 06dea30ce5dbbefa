import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";

import type { TabParams } from "../interfaces/routes";
import { AttendanceScreen } from "../screens/attendance/AttendanceScreen";
import { EarningsScreen } from "../screens/earnings/EarningsScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { PaymentsScreen } from "../screens/payments/PaymentsScreen";
import { StudentsScreen } from "../screens/students/StudentsScreen";
import { renderScreenLayout } from "./renderScreenLayout";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Students" component={StudentsScreen} />
      <Tabs.Screen name="Attendance" getComponent={() => AttendanceScreen} />
      <Tabs.Screen name="Payments" getComponent={() => PaymentsScreen} />
      <Tabs.Screen name="Earnings" getComponent={() => EarningsScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
