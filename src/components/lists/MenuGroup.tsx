import { View } from "react-native";

import { Icon, type IconName } from "../icons/Icon";
import { SectionTitle } from "../typography/SectionTitle";
import { getRowPosition, ListRow } from "./ListRow";

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function MenuGroup({
  title,
  items,
}: {
  title: string;
  items: readonly MenuItem[];
}) {
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      <View>
        {items.map(({ icon, ...rowProps }, index) => (
          <ListRow
            key={index}
            leading={<Icon name={icon} />}
            trailing={<Icon name="chevron-right" />}
            {...rowProps}
            {...getRowPosition(index, items.length)}
          />
        ))}
      </View>
    </View>
  );
}
