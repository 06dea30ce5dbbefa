import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

export type Selection = ReturnType<typeof useSelection>;

/** Multi-select state. `selectedIds` is undefined outside of selection mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const isSelecting = selectedIds !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          setSelectedIds(undefined);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function toggleId(id: string) {
    setSelectedIds((ids = []) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  return { selectedIds, setSelectedIds, toggleId };
}
