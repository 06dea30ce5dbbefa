import {
  type ReactNode,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useFeedback } from "../../provider/feedback";
import { useServices } from "../../provider/servicesContext";
import { CORNER_RADIUS, GUTTER, MAX_DIALOG_WIDTH } from "../../theme/tokens";
import { AppText } from "../typography/AppText";

const styles = StyleSheet.create({
  modal: { padding: GUTTER },
  surface: {
    alignSelf: "center",
    borderRadius: CORNER_RADIUS,
  },
});

interface AppDialogProps {
  title: string;
  /** Absent for a dialog that cannot be dismissed. */
  onDismiss?: () => void;
  /** Set to false if `children` hold their own scrolling list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Takes accessibility focus when laid out and returns it when unmounted. */
function useDialogFocus() {
  const { system } = useServices();
  const { state, registerDialog, getPressedControl } = useFeedback();
  const id = useId();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const unregisterDialog = registerDialog(id);
    return () => {
      unregisterDialog();
      // The control is hidden from accessibility until the next frame.
      requestAnimationFrame(() => {
        const control = getPressedControl();
        if (control && state.getState().dialogIds.length === 0)
          system.moveAccessibilityFocus(control);
      });
    };
  }, [id, state, registerDialog, getPressedControl, system]);

  return {
    titleRef,
    isCovered: useStore(state, ({ dialogIds }) =>
      dialogIds.slice(0, -1).includes(id),
    ),
    focusTitle: () =>
      titleRef.current && system.moveAccessibilityFocus(titleRef.current),
  };
}

/** A modal dialog that is open for as long as it is mounted. */
export function AppDialog({
  title,
  onDismiss,
  isScrollable = true,
  children,
}: AppDialogProps) {
  const { t } = useTranslation();
  const { titleRef, isCovered, focusTitle } = useDialogFocus();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Paper's Surface splits its style over two views on iOS, so the size is computed here.
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(window.height);
  const maxHeight =
    heightAboveKeyboard - insets.top - insets.bottom - 2 * GUTTER;
  const width = Math.min(MAX_DIALOG_WIDTH, window.width - 2 * GUTTER);

  useLayoutEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View className="shrink gap-3 p-5">
      <View
        ref={titleRef}
        accessible
        role="heading"
        tabIndex={-1}
        onLayout={focusTitle}
      >
        <AppText variant="heading">{title}</AppText>
      </View>
      {children}
    </View>
  );

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          className="flex-1"
          aria-hidden={isCovered}
          onLayout={(event) =>
            setHeightAboveKeyboard(event.nativeEvent.layout.height)
          }
        >
          <Modal
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("common.closeDialog")}
            style={styles.modal}
            contentContainerStyle={[styles.surface, { width }]}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              className="overflow-hidden rounded-card bg-card"
              style={{ maxHeight }}
            >
              {isScrollable ? (
                <ScrollView keyboardShouldPersistTaps="handled">
                  {content}
                </ScrollView>
              ) : (
                content
              )}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
