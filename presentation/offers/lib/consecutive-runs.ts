interface Run<Value> {
  from: Value;
  to: Value;
}

/** Groups sorted `values` into runs in which each value is the successor of the previous one. */
export function groupConsecutiveRuns<Value>(
  values: readonly Value[],
  getSuccessor: (value: Value) => Value,
): Run<Value>[] {
  const runs: Run<Value>[] = [];
  for (const value of values) {
    const lastRun = runs.at(-1);
    if (lastRun && getSuccessor(lastRun.to) === value) lastRun.to = value;
    else runs.push({ from: value, to: value });
  }
  return runs;
}
