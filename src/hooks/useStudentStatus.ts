import { useTranslation } from "react-i18next";

import type { Student } from "../domain/records/types";
import { listUpcomingSessions } from "../domain/schedule/sessionQueries";
import {
  planStudentDeactivation,
  planStudentReactivation,
} from "../domain/students/studentChanges";
import { getShortName } from "../domain/students/studentQueries";
import { useNow } from "../provider/ClockProvider";
import { useFeedback } from "../provider/feedback";
import { useCommit } from "./useCommit";
import { useRecords } from "./useRecords";

export function useStudentStatus(student: Student) {
  const { t } = useTranslation();
  const records = useRecords();
  const now = useNow();
  const commitChange = useCommit();
  const { showPrompt } = useFeedback();
  const name = getShortName(student);

  async function askAboutUpcomingSessions() {
    const count = listUpcomingSessions(records, student.id, now).length;
    if (count === 0) return "keep";
    return showPrompt({
      title: t("student.deactivateTitle", { name }),
      paragraphs: [t("student.deactivateMessage", { count })],
      choices: [
        { label: t("student.keepSessions", { count }), value: "keep" },
        {
          label: t("student.deleteSessions", { count }),
          value: "delete",
          variant: "destructive",
        },
      ],
    });
  }

  return {
    /** Resolves to false if the user cancelled. */
    async deactivateStudent(): Promise<boolean> {
      const answer = await askAboutUpcomingSessions();
      if (!answer) return false;
      await commitChange(planStudentDeactivation(student.id, answer), () =>
        t("student.deactivated", { name }),
      );
      return true;
    },

    reactivateStudent: () =>
      commitChange(planStudentReactivation(student.id), () =>
        t("student.reactivated", { name }),
      ),
  };
}
