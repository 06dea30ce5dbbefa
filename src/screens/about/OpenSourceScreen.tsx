import { useTranslation } from "react-i18next";

import { Icon } from "../../components/icons/Icon";
import { Screen } from "../../components/layout/Screen";
import { getRowPosition, ListRow } from "../../components/lists/ListRow";
import { RecordList } from "../../components/lists/RecordList";
import { AppText } from "../../components/typography/AppText";
import { useFeedback } from "../../provider/feedback";
import report from "./dependencyLicenses.json";

export function OpenSourceScreen() {
  const { t } = useTranslation();
  const { showPrompt } = useFeedback();
  return (
    <Screen title={t("licences.title")}>
      <RecordList
        data={report}
        ListHeaderComponent={
          <AppText color="muted" className="pb-4 pt-1">
            {t("licences.explanation")}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            subtitle={`${item.version} · ${item.license}`}
            trailing={<Icon name="chevron-right" />}
            onPress={() =>
              void showPrompt({ title: item.name, paragraphs: [item.text] })
            }
            {...getRowPosition(index, report.length)}
          />
        )}
      />
    </Screen>
  );
}
