import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { matchesQuery } from "../../domain/locale/text";
import { Button } from "../buttons/Button";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { SearchInput } from "../inputs/SearchInput";
import { AppText } from "../typography/AppText";
import { AppDialog } from "./AppDialog";

const ROW_HEIGHT = 56;
const MAX_VISIBLE_ROWS = 7;

export interface Option {
  value: string;
  label: string;
  description?: string;
}

interface OptionListProps {
  options: readonly Option[];
  value: string;
  searchLabel: string;
  onSelect: (value: string) => void;
}

function OptionList({
  options,
  value,
  searchLabel,
  onSelect,
}: OptionListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = query
    ? options.filter(({ label, description = "" }) =>
        matchesQuery(`${label} ${description}`, query),
      )
    : options;

  return (
    <>
      {options.length > MAX_VISIBLE_ROWS && (
        <SearchInput label={searchLabel} value={query} onChange={setQuery} />
      )}
      <View
        className="shrink"
        style={{
          height: Math.min(options.length, MAX_VISIBLE_ROWS) * ROW_HEIGHT,
        }}
      >
        <FlashList
          data={matches}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <AppText color="muted">{t("common.noResults", { query })}</AppText>
          }
          renderItem={({ item }) => (
            <Touchable
              role="radio"
              aria-checked={item.value === value}
              className="min-h-14 flex-row items-center gap-3"
              onPress={() => onSelect(item.value)}
            >
              <Icon
                name={
                  item.value === value ? "radiobox-marked" : "radiobox-blank"
                }
              />
              <View className="flex-1">
                <AppText numberOfLines={2}>{item.label}</AppText>
                {item.description !== undefined && (
                  <AppText variant="secondary">{item.description}</AppText>
                )}
              </View>
            </Touchable>
          )}
        />
      </View>
    </>
  );
}

interface OptionDialogProps extends OptionListProps {
  title: string;
  onClose: () => void;
}

/** Chooses one option, with a search box if the list is long. */
export function OptionDialog({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionDialogProps) {
  const { t } = useTranslation();

  function handleSelect(value: string) {
    onClose();
    if (value !== listProps.value) onSelect(value);
  }

  return (
    <AppDialog title={title} onDismiss={onClose} isScrollable={false}>
      <OptionList {...listProps} onSelect={handleSelect} />
      <Button variant="plain" label={t("common.cancel")} onPress={onClose} />
    </AppDialog>
  );
}
