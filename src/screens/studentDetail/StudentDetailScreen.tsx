import { useTranslation } from "react-i18next";

import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useRecords } from "../../hooks/useRecords";
import { StudentActions } from "./StudentActions";
import { StudentDetailPane } from "./StudentDetailPane";

export function StudentDetailScreen({ route }: ScreenProps<"StudentDetail">) {
  const { t } = useTranslation();
  // Undefined while the screen closes after the student's deletion.
  const student = useRecords().students.get(route.params.studentId);
  return (
    <Screen
      title={t("field.student")}
      headerActions={student && <StudentActions student={student} />}
    >
      {student && <StudentDetailPane student={student} />}
    </Screen>
  );
}
