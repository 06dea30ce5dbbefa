import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { Ref } from "react";
import { View } from "react-native";

import { GUTTER } from "../../theme/tokens";

// FlashList's default keeps the first visible row in place, which hides rows inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** Rows within this distance of the viewport are rendered ahead. */
const DRAW_DISTANCE = 200;

const getItemKey = (item: { id: string }) => item.id;

interface RecordListProps<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
  bottomPadding?: number;
}

/** A virtualized list of readable width. */
export function RecordList<T extends { id: string }>({
  bottomPadding = GUTTER,
  ...listProps
}: RecordListProps<T>) {
  return (
    <View className="w-full max-w-content flex-1 self-center">
      <FlashList
        keyExtractor={getItemKey}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: bottomPadding,
        }}
        tabIndex={0}
        {...listProps}
      />
    </View>
  );
}
