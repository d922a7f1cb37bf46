import type { ReactElement } from "react";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { formatVariance } from "../lib/shift-rows";

export function VariancePill({ variance }: { variance: number }): ReactElement {
  const label = formatVariance(variance, useRestaurant().currency);
  if (variance < 0) return <StatusPill label={label} icon="arrow-down" tone="danger" />;
  if (variance > 0) return <StatusPill label={label} icon="arrow-up" tone="warning" />;
  return <StatusPill label={label} icon="checkmark" tone="success" />;
}
