import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { Gesture } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import Svg from "react-native-svg";

import { studentSchema } from "../domain/records/schema";

// With inline requires, a module is evaluated when one of its exports is first read.
const LIBRARY_LOADERS = [
  () => Animated,
  () => Gesture,
  () => useForm,
  () => studentSchema,
  () => Svg,
];

/** Evaluates one large library per idle period after launch, so that no later tap waits for it. */
export function useLibraryPreload(): void {
  useEffect(() => {
    const pendingLoaders = [...LIBRARY_LOADERS];
    let handle = requestIdleCallback(function loadNextLibrary() {
      pendingLoaders.shift()?.();
      if (pendingLoaders.length > 0)
        handle = requestIdleCallback(loadNextLibrary);
    });
    return () => cancelIdleCallback(handle);
  }, []);
}
