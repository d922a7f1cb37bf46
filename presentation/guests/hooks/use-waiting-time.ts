import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { formatDuration } from "@/presentation/shared/lib/format-time";

export function useWaitingTime(createdAt: number): string {
  return useClockValue((now) => formatDuration(now - createdAt));
}
