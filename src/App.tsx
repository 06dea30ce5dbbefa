import "../global.css";

import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { DialogHost } from "./components/dialogs/DialogHost";
import { CrashBoundary } from "./components/feedback/CrashBoundary";
import type { Services } from "./interfaces/services";
import { AppearanceProvider } from "./provider/AppearanceProvider";
import { ClockProvider } from "./provider/ClockProvider";
import { createFeedback, FeedbackContext } from "./provider/feedback";
import { LocaleProvider } from "./provider/LocaleProvider";
import { ServicesContext } from "./provider/servicesContext";
import { useWorkspaceLoader } from "./provider/useWorkspaceLoader";
import { WorkspaceProvider } from "./provider/WorkspaceProvider";
import { RootStack } from "./routes/RootStack";
import { RecoveryScreen } from "./screens/recovery/RecoveryScreen";

function AppContent({ services }: { services: Services }) {
  const { result, reloadWorkspace, themeMode, language } =
    useWorkspaceLoader(services);
  // The splash screen covers the wait, so the first frame has the stored theme.
  if (result.status === "loading") return null;

  return (
    <LocaleProvider languageChoice={language}>
      <AppearanceProvider mode={themeMode}>
        <CrashBoundary>
          {result.status === "ready" ? (
            <WorkspaceProvider workspace={result.workspace}>
              <DialogHost>
                <RootStack />
              </DialogHost>
            </WorkspaceProvider>
          ) : (
            <DialogHost>
              <RecoveryScreen error={result.error} onReload={reloadWorkspace} />
            </DialogHost>
          )}
        </CrashBoundary>
      </AppearanceProvider>
    </LocaleProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [feedback] = useState(createFeedback);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <FeedbackContext value={feedback}>
            <ClockProvider>
              <AppContent services={services} />
            </ClockProvider>
          </FeedbackContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
