import { useTranslation } from "react-i18next";

import { MenuGroup, type MenuItem } from "../../components/lists/MenuGroup";
import type { SafetyCopy } from "../../domain/backup/safetyCopy";
import { useCountsLabel } from "../../hooks/useCountsLabel";
import { useDateLabels } from "../../hooks/useDateLabels";

interface SafetyCopyGroupProps {
  title: string;
  copies: readonly SafetyCopy[];
  onSelect: (copy: SafetyCopy) => void;
}

export function SafetyCopyGroup({
  title,
  copies,
  onSelect,
}: SafetyCopyGroupProps) {
  const { t } = useTranslation();
  const { formatInstant } = useDateLabels();
  const formatCounts = useCountsLabel();

  const items = copies.map((copy): MenuItem => ({
    icon: "history",
    title: t(`safetyCopies.reason.${copy.reason}`),
    subtitle: `${formatInstant(copy.createdAt)}\n${formatCounts(copy.counts)}`,
    onPress: () => onSelect(copy),
  }));
  return <MenuGroup title={title} items={items} />;
}
