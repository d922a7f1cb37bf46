import { use, type Context } from "react";

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error("A required context has no provider above this component");
  return value;
}
