import { memo } from "react";
import { Pressable, Text } from "react-native";

import type { SessionStatus } from "../../domain/records/types";
import { Icon, type IconName } from "../icons/Icon";
import { STATUS_STYLES } from "../icons/statusStyles";

export interface BlockLabels {
  name: string;
  time: string;
  accessibleName: string;
}

interface SessionBlockProps extends BlockLabels {
  status: SessionStatus;
  top: number;
  left: number;
  width: number;
  height: number;
  onPress: () => void;
}

// A student's slot usually repeats weekly, so a change of week rarely changes these two lines.

const NameLine = memo(function NameLine({ name }: { name: string }) {
  return (
    <Text
      numberOfLines={1}
      className="text-left text-xs font-bold text-onStatus"
    >
      {name}
    </Text>
  );
});

const TimeLine = memo(function TimeLine({
  icon,
  time,
}: {
  icon: IconName;
  time: string;
}) {
  return (
    <Text numberOfLines={1} className="text-[0.6875rem] text-onStatus">
      <Icon name={icon} color="onStatus" size={11} /> {time}
    </Text>
  );
});

export function SessionBlock({
  status,
  name,
  time,
  accessibleName,
  onPress,
  ...frame
}: SessionBlockProps) {
  const { icon, backgroundClass } = STATUS_STYLES[status];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      className={`absolute overflow-hidden rounded-block pl-1 pt-1 active:opacity-60 ${backgroundClass}`}
      style={frame}
      onPress={onPress}
    >
      <NameLine name={name} />
      <TimeLine icon={icon} time={time} />
    </Pressable>
  );
}
