import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import type { Student } from "../../domain/records/types";
import { useAction } from "../../hooks/useAction";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useStudentStatus } from "../../hooks/useStudentStatus";

export function StudentActions({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deactivateStudent } = useStudentStatus(student);
  const runAction = useAction();
  return (
    <View className="flex-row">
      {student.status === "active" && (
        <IconButton
          icon="archive-arrow-down-outline"
          label={t("student.deactivate")}
          onPress={() => runAction(deactivateStudent)}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() =>
          navigation.navigate("StudentEdit", { studentId: student.id })
        }
      />
    </View>
  );
}

export function ReactivateButton({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { reactivateStudent } = useStudentStatus(student);
  const runAction = useAction();
  return (
    <Button
      icon="archive-arrow-up-outline"
      label={t("student.reactivate")}
      onPress={() => runAction(reactivateStudent)}
    />
  );
}
