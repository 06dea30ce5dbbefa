import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import { memo } from "react";

import { usePalette } from "../../provider/AppearanceProvider";
import type { ColorToken } from "../../theme/tokens";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the surrounding control supplies the accessible name. */
export const Icon = memo(function Icon({
  name,
  color = "ink",
  size = 24,
}: IconProps) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={palette[color]}
      size={size}
    />
  );
});
