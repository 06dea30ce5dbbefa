import { type Context, createContext, useContext } from "react";

/** Creates a context and a hook that throws outside of its provider. */
export function createRequiredContext<T>(
  name: string,
): [Context<T | undefined>, () => T] {
  const context = createContext<T | undefined>(undefined);

  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === undefined)
      throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
