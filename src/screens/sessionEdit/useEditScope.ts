import { useTranslation } from "react-i18next";

import type { Records } from "../../domain/records/records";
import type { Session } from "../../domain/records/types";
import {
  type EditScope,
  isSameSlot,
  type SessionInput,
} from "../../domain/schedule/sessionChanges";
import { listFollowingSessions } from "../../domain/schedule/sessionQueries";
import { useFeedback } from "../../provider/feedback";
import { useLocale } from "../../provider/LocaleProvider";

/** Asks for "This and following" where it applies. The results are undefined if the user cancels. */
export function useEditScope(records: Records) {
  const { t } = useTranslation();
  const { showPrompt } = useFeedback();
  const { formatDate, formatTime } = useLocale();

  async function askScope(
    session: Session,
    intent: "update" | "delete",
  ): Promise<EditScope | undefined> {
    const count = listFollowingSessions(records, session).length;
    if (count === 0) return "single";
    const variant = intent === "delete" ? "destructive" : "secondary";
    return showPrompt({
      title: t(`series.${intent}Title`),
      paragraphs: [
        t("series.message", {
          count,
          weekday: formatDate(session.date, "longWeekday"),
          time: formatTime(session.startTime),
        }),
      ],
      choices: [
        { label: t("series.single"), value: "single", variant },
        { label: t("series.following"), value: "following", variant },
      ],
    });
  }

  return {
    askDeletionScope: (session: Session) => askScope(session, "delete"),
    async askUpdateScope(
      session: Session,
      input: SessionInput,
    ): Promise<EditScope | undefined> {
      const isRescheduled =
        input.studentId === session.studentId && !isSameSlot(session, input);
      return isRescheduled ? askScope(session, "update") : "single";
    },
  };
}
