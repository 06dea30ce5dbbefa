import { View } from "react-native";

import type { SessionStatus } from "../../domain/records/types";
import { Icon, type IconName } from "./Icon";
import { STATUS_STYLES } from "./statusStyles";

const BADGE_CLASS = "h-8 w-8 items-center justify-center rounded-full";

export function IconBadge({ name }: { name: IconName }) {
  return (
    <View className={`${BADGE_CLASS} bg-line`}>
      <Icon name={name} size={18} />
    </View>
  );
}

export function StatusBadge({ status }: { status: SessionStatus }) {
  const { icon, backgroundClass } = STATUS_STYLES[status];
  return (
    <View className={`${BADGE_CLASS} ${backgroundClass}`}>
      <Icon name={icon} color="onStatus" size={18} />
    </View>
  );
}
