import { useEffect } from "react";
import { AppState } from "react-native";

export function useAppResume(onResume: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") onResume();
    });
    return () => subscription.remove();
  }, [onResume]);
}
