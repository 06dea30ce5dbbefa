import { useWindowDimensions } from "react-native";

import { MIN_TWO_PANE_WIDTH } from "../theme/tokens";

export function useTwoPaneLayout(): boolean {
  return useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
}
