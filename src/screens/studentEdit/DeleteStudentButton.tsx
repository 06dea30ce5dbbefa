import { useTranslation } from "react-i18next";

import { deleteStudent } from "../../actions/students";
import { Button } from "../../components/buttons/Button";
import { sumAmounts } from "../../domain/money/arithmetic";
import { listByStudent } from "../../domain/records/datedIndex";
import type { Student } from "../../domain/records/types";
import { getFullName } from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useProgress } from "../../hooks/useProgress";
import { useInitialRecords } from "../../hooks/useRecords";
import { useStudentStatus } from "../../hooks/useStudentStatus";
import { type PromptChoice, useFeedback } from "../../provider/feedback";
import { useMoney, useWorkspace } from "../../provider/WorkspaceProvider";

export function DeleteStudentButton({
  student,
  onDeleted,
}: {
  student: Student;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const records = useInitialRecords();
  const { formatAmount } = useMoney();
  const { showNotice, showPrompt } = useFeedback();
  const { deactivateStudent } = useStudentStatus(student);
  const runAction = useAction();
  const runWithProgress = useProgress();
  const name = getFullName(student);

  function confirmDeletion() {
    const paragraphs = [
      t("student.deleteMessage", {
        sessions: t("count.sessions", {
          count: listByStudent(records.sessions, student.id).length,
        }),
        amount: formatAmount(
          sumAmounts(listByStudent(records.payments, student.id)),
        ),
      }),
      t("student.deleteSafetyCopy"),
    ] as string[];
    const choices: PromptChoice<"deactivate" | "delete">[] = [
      { label: t("student.delete"), value: "delete", variant: "destructive" },
    ];
    if (student.status === "active") {
      paragraphs.push(t("student.deleteAlternative"));
      choices.unshift({
        label: t("student.deactivate"),
        value: "deactivate",
        variant: "primary",
      });
    }
    return showPrompt({
      title: t("student.deleteTitle", { name }),
      paragraphs,
      choices,
    });
  }

  async function handleDelete() {
    const answer = await confirmDeletion();
    if (answer === "deactivate" && (await deactivateStudent()))
      navigation.goBack();
    if (answer === "delete") {
      await runWithProgress(t("safetyCopies.writing"), () =>
        deleteStudent(workspace, student.id),
      );
      showNotice(t("student.deleted", { name }));
      onDeleted();
    }
  }

  return (
    <Button
      variant="destructive"
      label={t("student.delete")}
      onPress={() => runAction(handleDelete)}
    />
  );
}
