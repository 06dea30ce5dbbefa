import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "../buttons/Button";
import { EmptyState } from "../layout/EmptyState";
import { ScrollContent } from "../layout/ScrollContent";

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <SafeAreaView testID="screen" className="flex-1 bg-page">
      <ScrollContent>
        <EmptyState
          icon="alert-outline"
          title={t("crash.title")}
          message={t("crash.message")}
        >
          <Button
            variant="primary"
            label={t("common.tryAgain")}
            onPress={resetErrorBoundary}
          />
          {navigation?.canGoBack() && (
            <Button label={t("common.back")} onPress={navigation.goBack} />
          )}
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>
  );
}
