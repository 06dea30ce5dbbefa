import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { useAppNavigation } from "../../hooks/useAppNavigation";

export function AddSessionButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      grow
      variant="primary"
      icon="plus"
      label={t("session.add")}
      onPress={() => navigation.navigate("SessionEdit", { date })}
    />
  );
}
