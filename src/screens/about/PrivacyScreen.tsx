import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { AppText } from "../../components/typography/AppText";

const TOPICS = [
  { name: "storage", icon: "cellphone-lock" },
  { name: "sharing", icon: "share-variant-outline" },
  { name: "deviceBackups", icon: "cloud-off-outline" },
  { name: "photos", icon: "camera-outline" },
  { name: "deletion", icon: "trash-can-outline" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <ScrollContent>
        {TOPICS.map(({ name, icon }) => (
          <Card key={name} className="flex-row gap-3">
            <Icon name={icon} />
            <View className="flex-1 gap-1">
              <AppText role="heading" variant="strong">
                {t(`privacy.${name}.title`)}
              </AppText>
              <AppText>{t(`privacy.${name}.text`)}</AppText>
            </View>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
