import { memo } from "react";
import { Pressable, Text } from "react-native";

import type { Session } from "../../domain/records/types";
import { Icon } from "../icons/Icon";
import { STATUS_STYLES } from "../icons/statusStyles";

export interface BlockLabels {
  name: string;
  time: string;
  accessibleName: string;
}

interface SessionBlockProps extends BlockLabels {
  session: Session;
  top: number;
  left: number;
  width: number;
  height: number;
  onPress: (session: Session) => void;
}

export const SessionBlock = memo(function SessionBlock({
  session,
  name,
  time,
  accessibleName,
  onPress,
  ...frame
}: SessionBlockProps) {
  const { icon, backgroundClass } = STATUS_STYLES[session.status];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      className={`absolute overflow-hidden rounded-block pl-1 pt-1 active:opacity-60 ${backgroundClass}`}
      style={frame}
      onPress={() => onPress(session)}
    >
      <Text
        numberOfLines={1}
        className="text-left text-xs font-bold text-onStatus"
      >
        {name}
      </Text>
      <Text numberOfLines={1} className="text-[0.6875rem] text-onStatus">
        <Icon name={icon} color="onStatus" size={11} /> {time}
      </Text>
    </Pressable>
  );
});
