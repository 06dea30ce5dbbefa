import { useTranslation } from "react-i18next";

import { RankingBar } from "../../components/charts/RankingBar";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/typography/AppText";
import { SectionTitle } from "../../components/typography/SectionTitle";
import type { StudentAmount } from "../../domain/billing/balance";
import { getFullName } from "../../domain/students/studentQueries";
import { useMoney } from "../../provider/WorkspaceProvider";

export function StudentRanking({
  ranking,
}: {
  ranking: readonly StudentAmount[];
}) {
  const { t } = useTranslation();
  const { formatAmount } = useMoney();
  const [first] = ranking;
  return (
    <>
      <SectionTitle>{t("earnings.byStudent")}</SectionTitle>
      <Card role="group" aria-label={t("earnings.byStudent")}>
        {first ? (
          ranking.map(({ student, amount }, index) => (
            <RankingBar
              key={index}
              label={getFullName(student)}
              valueText={formatAmount(amount)}
              fraction={amount / first.amount}
            />
          ))
        ) : (
          <AppText color="muted" align="center" className="py-4">
            {t("payments.empty")}
          </AppText>
        )}
      </Card>
    </>
  );
}
