import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { getValidationMessage } from "./validation-message";

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** Build `schema` from the command's own field schemas, so that the form and the server share each rule. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ZodForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: getValidationMessage }),
  });
}
