import { useTranslation } from "react-i18next";

import type { Session, SessionStatus, Student } from "../domain/records/types";
import { planStatusChange } from "../domain/schedule/sessionChanges";
import { getShortName } from "../domain/students/studentQueries";
import { useAction } from "./useAction";
import { useCommit } from "./useCommit";

export function useStatusChange(session: Session, student: Student) {
  const { t } = useTranslation();
  const commitChange = useCommit();
  const runAction = useAction();

  return (status: SessionStatus) => {
    if (status === session.status) return;
    runAction(() =>
      commitChange(planStatusChange([session], status), () =>
        t(`session.marked.${status}`, { name: getShortName(student) }),
      ),
    );
  };
}
