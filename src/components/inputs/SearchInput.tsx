import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MIN_TOUCH_TARGET } from "../../theme/tokens";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../icons/Icon";
import { BaseTextInput } from "./BaseTextInput";

const CONTENT_STYLE = {
  paddingLeft: MIN_TOUCH_TARGET,
  paddingRight: MIN_TOUCH_TARGET,
};

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <BaseTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        contentStyle={CONTENT_STYLE}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="magnify" />
      </View>
      {value !== "" && (
        <View className="absolute right-0">
          <IconButton
            icon="close"
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
