import { useEffect, useState } from "react";
import { runAfterFrame } from "../lib/run-after-frame";

/** Like `useDeferredValue`, but the deferred render cannot be interrupted. */
export function useValueAfterFrame<Value>(value: Value, initialValue: Value = value): Value {
  const [deferredValue, setDeferredValue] = useState(initialValue);
  useEffect(() => runAfterFrame(() => setDeferredValue(value)), [value]);
  return deferredValue;
}
