import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { Button } from "../buttons/Button";
import { EmptyState } from "../layout/EmptyState";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";

/** Replaces a form that needs a student while there is none. */
export function NoStudentScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          icon="account-plus-outline"
          title={t("form.noStudentTitle")}
          message={t("form.noStudentMessage")}
        >
          <Button
            variant="primary"
            icon="plus"
            label={t("students.add")}
            onPress={() =>
              navigation.navigate("StudentEdit", { returnsToCaller: true })
            }
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
