import { useCommit } from "./useCommit";
import { useLeaveGuard } from "./useLeaveGuard";

/** Guards a form screen against being left, and returns a commit that closes it on success. */
export function useFormCommit(
  hasUnsavedChanges: boolean,
): ReturnType<typeof useCommit> {
  const commitChange = useCommit();
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);

  return async (planChange, describeChange) => {
    await commitChange(planChange, describeChange);
    leaveScreen();
  };
}
