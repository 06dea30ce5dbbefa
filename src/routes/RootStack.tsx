import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { View } from "react-native";

import { recoverStudentDraft } from "../actions/photoPicking";
import { useAction } from "../hooks/useAction";
import { useReducedMotion } from "../hooks/useReducedMotion";
import type { StackParams } from "../interfaces/routes";
import { useScheme } from "../provider/AppearanceProvider";
import { useWorkspace } from "../provider/WorkspaceProvider";
import { OpenSourceScreen } from "../screens/about/OpenSourceScreen";
import { PrivacyScreen } from "../screens/about/PrivacyScreen";
import { AdjustmentEditScreen } from "../screens/adjustmentEdit/AdjustmentEditScreen";
import { CalendarRangeScreen } from "../screens/attendance/CalendarRangeScreen";
import { TimeOffScreen } from "../screens/attendance/TimeOffScreen";
import { UnmarkedSessionsScreen } from "../screens/attendance/UnmarkedSessionsScreen";
import { PaymentEditScreen } from "../screens/payments/PaymentEditScreen";
import { SafetyCopiesScreen } from "../screens/recovery/SafetyCopiesScreen";
import { SessionEditScreen } from "../screens/sessionEdit/SessionEditScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { SpreadsheetScreen } from "../screens/spreadsheet/SpreadsheetScreen";
import { StatementScreen } from "../screens/statement/StatementScreen";
import { StudentDetailScreen } from "../screens/studentDetail/StudentDetailScreen";
import { StudentEditScreen } from "../screens/studentEdit/StudentEditScreen";
import { InactiveStudentsScreen } from "../screens/students/InactiveStudentsScreen";
import { TourScreen } from "../screens/tour/TourScreen";
import { createNavigationTheme } from "../theme/libraryThemes";
import { MainTabs } from "./MainTabs";
import { renderScreenLayout } from "./renderScreenLayout";
import { useLibraryPreload } from "./useLibraryPreload";

const Stack = createStackNavigator<StackParams>();

export function RootStack() {
  const workspace = useWorkspace();
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const runAction = useAction("photo");
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  useLibraryPreload();

  async function resumeStudentDraft() {
    const draft = await recoverStudentDraft(workspace);
    if (draft)
      navigationRef.navigate("StudentEdit", {
        studentId: draft.studentId,
        draftValues: draft.values,
      });
  }

  // With inline requires, getComponent defers each screen's module until it opens.
  return (
    <View testID="navigator" className="flex-1">
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => runAction(resumeStudentDraft)}
      >
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            // A detached list loses its scroll position.
            detachPreviousScreen: false,
            animation: isMotionReduced ? "none" : undefined,
          }}
        >
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="StudentDetail"
            getComponent={() => StudentDetailScreen}
          />
          <Stack.Screen
            name="StudentEdit"
            getComponent={() => StudentEditScreen}
          />
          <Stack.Screen
            name="InactiveStudents"
            getComponent={() => InactiveStudentsScreen}
          />
          <Stack.Screen
            name="SessionEdit"
            getComponent={() => SessionEditScreen}
          />
          <Stack.Screen
            name="UnmarkedSessions"
            getComponent={() => UnmarkedSessionsScreen}
          />
          <Stack.Screen
            name="CalendarRange"
            getComponent={() => CalendarRangeScreen}
          />
          <Stack.Screen name="TimeOff" getComponent={() => TimeOffScreen} />
          <Stack.Screen
            name="PaymentEdit"
            getComponent={() => PaymentEditScreen}
          />
          <Stack.Screen
            name="AdjustmentEdit"
            getComponent={() => AdjustmentEditScreen}
          />
          <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
          <Stack.Screen
            name="Spreadsheet"
            getComponent={() => SpreadsheetScreen}
          />
          <Stack.Screen
            name="SafetyCopies"
            getComponent={() => SafetyCopiesScreen}
          />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Tour" getComponent={() => TourScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen
            name="OpenSource"
            getComponent={() => OpenSourceScreen}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}
