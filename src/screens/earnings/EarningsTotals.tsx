import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/typography/AppText";
import type { Earnings } from "../../domain/earnings/earnings";
import { useMoney } from "../../provider/WorkspaceProvider";

const EXTRA_TOTALS = ["missedFees", "extraCharges", "discounts"] as const;

interface TotalCardProps {
  label: string;
  amount: number;
  variant: "title" | "strong";
}

function TotalCard({ label, amount, variant }: TotalCardProps) {
  const { formatAmount } = useMoney();
  return (
    <Card
      role="group"
      aria-label={label}
      className={`max-w-full grow ${variant === "title" ? "min-w-[45%]" : ""}`}
    >
      <AppText variant="secondary">{label}</AppText>
      <AppText variant={variant}>{formatAmount(amount)}</AppText>
    </Card>
  );
}

export function EarningsTotals({ earnings }: { earnings: Earnings }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <TotalCard
        variant="title"
        label={t("earnings.received")}
        amount={earnings.received}
      />
      <TotalCard
        variant="title"
        label={t("earnings.billed")}
        amount={earnings.billed}
      />
      {EXTRA_TOTALS.filter((name) => earnings[name] > 0).map((name) => (
        <TotalCard
          key={name}
          variant="strong"
          label={t(`earnings.${name}`)}
          amount={name === "discounts" ? -earnings[name] : earnings[name]}
        />
      ))}
    </View>
  );
}
