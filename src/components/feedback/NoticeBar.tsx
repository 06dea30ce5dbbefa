import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useAction } from "../../hooks/useAction";
import { useFeedback } from "../../provider/feedback";
import { Button } from "../buttons/Button";
import { AppText } from "../typography/AppText";

// A message that begins with a right-to-left name would otherwise be reordered.
const MESSAGE_STYLE = { writingDirection: "ltr" } as const;

export const NoticeBar = memo(function NoticeBar() {
  const { t } = useTranslation();
  const { state } = useFeedback();
  const isFocused = useIsFocused();
  const notice = useStore(state, (feedback) =>
    isFocused ? feedback.notice : undefined,
  );
  const onUndo = notice?.onUndo;
  const runAction = useAction();

  return (
    <View role="status">
      {notice && (
        <View className="my-1.5 min-h-12 flex-row items-center rounded-card bg-ink pl-4 pr-1">
          <AppText
            variant="secondary"
            color="page"
            className="flex-1 py-2 pr-2"
            style={MESSAGE_STYLE}
          >
            {notice.message}
          </AppText>
          {onUndo && (
            <Button
              variant="inverse"
              label={t("common.undo")}
              onPress={() => runAction(onUndo)}
            />
          )}
        </View>
      )}
    </View>
  );
});
