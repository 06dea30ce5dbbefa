import { useFeedback } from "../provider/feedback";

type ReportProgress = (fraction: number) => Promise<void>;

/** Returns a runner that blocks the screen with a progress dialog while `task` is pending. */
export function useProgress() {
  const { setProgress } = useFeedback();

  return async <T>(
    label: string,
    task: (reportProgress: ReportProgress) => Promise<T>,
  ): Promise<T> => {
    function reportProgress(fraction?: number): Promise<void> {
      setProgress({ label, fraction });
      // Yields to the renderer before the next block of synchronous work.
      return new Promise((resolve) => setTimeout(resolve));
    }

    try {
      await reportProgress();
      return await task(reportProgress);
    } finally {
      setProgress(undefined);
    }
  };
}
