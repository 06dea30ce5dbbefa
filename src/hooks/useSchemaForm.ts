import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { ZodType } from "zod";

/** `getSchema` is called at validation, so opening a form does not wait for zod to load. */
export function useSchemaForm<Input extends FieldValues, Output>(
  getSchema: () => ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(getSchema())(values, context, options),
  });
}
