import { useTranslation } from "react-i18next";

import type { RecordCounts } from "../domain/records/records";

/** Returns a function that gives "4 students · 13 sessions · 4 payments". */
export function useCountsLabel() {
  const { t } = useTranslation();
  return ({ students, sessions, payments }: RecordCounts) =>
    [
      t("count.students", { count: students }),
      t("count.sessions", { count: sessions }),
      t("count.payments", { count: payments }),
    ].join(" · ");
}
