import { useState } from "react";
import { useTranslation } from "react-i18next";

import { saveStudent } from "../../actions/students";
import { FormScreen } from "../../components/forms/FormScreen";
import {
  createStudentFormSchema,
  type StudentFormOutput,
  type StudentFormValues,
} from "../../domain/forms/studentForm";
import type { Student } from "../../domain/records/types";
import { affectsPastSessions } from "../../domain/students/studentChanges";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useInitialRecords } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useNow } from "../../provider/ClockProvider";
import {
  type Money,
  useMoney,
  useWorkspace,
} from "../../provider/WorkspaceProvider";
import { DeleteStudentButton } from "./DeleteStudentButton";
import { PhotoField } from "./PhotoField";
import { RateChangeDialog } from "./RateChangeDialog";
import { StudentFields } from "./StudentFields";

function toFormValues(
  student: Student | undefined,
  money: Money,
  today: string,
): StudentFormValues {
  return {
    firstName: student?.firstName ?? "",
    lastName: student?.lastName ?? "",
    phone: student?.phone ?? "",
    email: student?.email ?? "",
    parentName: student?.parentName ?? "",
    parentPhone: student?.parentPhone ?? "",
    parentEmail: student?.parentEmail ?? "",
    addressNotes: student?.addressNotes ?? "",
    defaultRate: money.toInputText(student?.defaultRate || undefined),
    rateUnit: student?.rateUnit ?? "session",
    startDate: student?.startDate ?? today,
    notes: student?.notes ?? "",
    photo: { action: "keep" },
  };
}

export function StudentEditScreen({
  navigation,
  route,
}: ScreenProps<"StudentEdit">) {
  const { studentId, draftValues, returnsToCaller } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const records = useInitialRecords();
  const money = useMoney();
  const now = useNow();
  const student = studentId ? records.students.get(studentId) : undefined;
  const form = useSchemaForm(
    () => createStudentFormSchema(money),
    draftValues ?? toFormValues(student, money, now.date),
  );
  const leaveScreen = useLeaveGuard(
    form.formState.isDirty || draftValues !== undefined,
  );
  const [pendingOutput, setPendingOutput] = useState<StudentFormOutput>();

  async function saveOutput(
    output: StudentFormOutput,
    rateEffectiveDate?: string,
  ) {
    const savedId = await saveStudent(workspace, output, {
      studentId,
      rateEffectiveDate,
    });
    setPendingOutput(undefined);
    if (student || returnsToCaller) leaveScreen();
    else
      leaveScreen(() =>
        navigation.replace("StudentDetail", { studentId: savedId }),
      );
  }

  const handleSave = form.handleSubmit(async (output) => {
    if (student && affectsPastSessions(records, student, output, now))
      setPendingOutput(output);
    else await saveOutput(output);
  });

  return (
    <FormScreen
      title={t(student ? "student.editTitle" : "student.newTitle")}
      onSave={handleSave}
    >
      <PhotoField form={form} student={student} />
      <StudentFields control={form.control} />
      {student && (
        <DeleteStudentButton
          student={student}
          onDeleted={() => leaveScreen(navigation.popToTop)}
        />
      )}
      {student && pendingOutput && (
        <RateChangeDialog
          student={student}
          input={pendingOutput}
          onConfirm={(effectiveDate) =>
            saveOutput(pendingOutput, effectiveDate)
          }
          onClose={() => setPendingOutput(undefined)}
        />
      )}
    </FormScreen>
  );
}
