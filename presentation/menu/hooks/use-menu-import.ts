import { sumBy } from "es-toolkit";
import { useState } from "react";
import { RejectionError } from "@/core/common/rejection";
import { importDishesCommand } from "@/core/menu/commands/import-dishes.command";
import { splitIntoChunks, type ImportPlan } from "@/core/menu/rules/plan-import";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";

export interface ImportProgress {
  savedCount: number;
  totalCount: number;
}

interface MenuImport {
  startImport: (plan: ImportPlan) => void;
  /** `null` before an import and after a failed one. */
  progress: ImportProgress | null;
}

interface MenuImportListener {
  onImported(dishCount: number): void;
  onFailed(error: unknown): void;
}

/** Sends one chunk at a time, so that an order from this device waits for at most one chunk. */
export function useMenuImport(listener: MenuImportListener): MenuImport {
  const client = useRestaurantClient();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const sendChunks = async (plan: ImportPlan): Promise<number> => {
    const chunks = splitIntoChunks(plan);
    const totalCount = sumBy(chunks, ({ length }) => length);
    let savedCount = 0;
    setProgress({ savedCount, totalCount });
    for (const dishes of chunks) {
      const { status } = await client.executeCommand(importDishesCommand, { dishes });
      if (status === "queued") throw new RejectionError("menu.importInterrupted");
      savedCount += dishes.length;
      setProgress({ savedCount, totalCount });
    }
    return totalCount;
  };
  const { runAction } = useAsyncAction((plan: ImportPlan) =>
    sendChunks(plan).then(listener.onImported, (error) => {
      setProgress(null);
      listener.onFailed(error);
    }),
  );
  return { startImport: runAction, progress };
}
