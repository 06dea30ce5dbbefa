import { memo, type ReactNode } from "react";
import useLatestCallback from "use-latest-callback";

/** Like `memo`, except that a new `onPress` closure alone does not render `Control` again. */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: (props: Props) => ReactNode,
) {
  const MemoizedControl = memo(Control);
  return function StableControl(props: Props) {
    const onPress = useLatestCallback(props.onPress);
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
