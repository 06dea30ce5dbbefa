import { useNavigation } from "@react-navigation/native";
import type {
  StackNavigationProp,
  StackScreenProps,
} from "@react-navigation/stack";

import type { StackParams } from "../interfaces/routes";

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<
  StackParams,
  Name
>;

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<StackParams>>();
}
