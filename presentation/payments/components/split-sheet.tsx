import { isEqual, range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import { removeSplitCommand } from "@/core/payments/commands/remove-split.command";
import { splitTabCommand } from "@/core/payments/commands/split-tab.command";
import { MAX_SPLIT_PARTS, MIN_SPLIT_PARTS, type PartRequest } from "@/core/payments/models/split.model";
import { createSplitParts, limitToAvailableLines, listPaidParts } from "@/core/payments/rules/split-parts";
import { useTabLines } from "@/presentation/orders/hooks/use-tab-lines";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { Segments } from "@/presentation/theme/components/segments";
import { StepperRow } from "@/presentation/theme/components/stepper";
import { EqualSplitFields } from "./equal-split-fields";
import { GuardedSheet } from "@/presentation/shared/forms/guarded-sheet";
import { LineAssigner } from "./line-assigner";

const SPLIT_MODES = ["equal", "byLine"] as const;

interface SplitSheetProps {
  tab: Tab;
  onSaved: () => void;
  onClose: () => void;
}

function hasAssignedLines(parts: PartRequest[]): boolean {
  return parts.some(({ lines }) => lines.length > 0);
}

/** Edits the unpaid parts as a local draft. The tab does not change until the draft is saved. */
export function SplitSheet({ tab, onSaved, onClose }: SplitSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const splitTab = useEnqueueCommand(splitTabCommand);
  const removeSplit = useEnqueueCommand(removeSplitCommand);
  const { documents: lines } = useTabLines(tab.id);
  const savedParts = (tab.split?.parts ?? [])
    .filter(({ isPaid }) => !isPaid)
    .map((part) => ({ lines: part.lines }));
  const [mode, setMode] = useState<(typeof SPLIT_MODES)[number]>(
    hasAssignedLines(savedParts) ? "byLine" : "equal",
  );
  const [partCount, setPartCount] = useState(savedParts.length || MIN_SPLIT_PARTS);
  const [draftParts, setDraftParts] = useState<PartRequest[]>(savedParts);

  const paidCount = listPaidParts(tab).length;
  const maxCount = MAX_SPLIT_PARTS - paidCount;
  const assignedParts = mode === "byLine" ? limitToAvailableLines(tab, lines, draftParts) : [];
  const requests = range(partCount).map((position) => assignedParts[position] ?? { lines: [] });
  const parts = createSplitParts(tab, lines, requests);
  const hasEmptyPart = parts.some(({ amount }) => amount === 0);

  const saveSplit = async (): Promise<void> => {
    if (await splitTab({ tabId: tab.id, parts: requests })) onSaved();
  };
  const deleteSplit = async (): Promise<void> => {
    if (await removeSplit({ tabId: tab.id })) onSaved();
  };

  return (
    <GuardedSheet
      title={t("split.title", { amount: formatMoney(tab.balance) })}
      hasUnsavedChanges={hasAssignedLines(requests) && !isEqual(draftParts, savedParts)}
      onClose={onClose}
      footer={
        <>
          {hasEmptyPart && <Notice tone="warning" message={t("rejections.emptyPart")} />}
          <Button
            size="large"
            label={t("split.submit", { count: partCount })}
            disabled={hasEmptyPart}
            onPress={saveSplit}
          />
        </>
      }
    >
      <Segments
        options={SPLIT_MODES.map((value) => ({ value, label: t(`split.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <StepperRow
        label={t(paidCount > 0 ? "split.partsLeft" : "split.parts")}
        value={partCount}
        min={Math.max(1, MIN_SPLIT_PARTS - paidCount)}
        max={maxCount}
        onChange={setPartCount}
      />
      {mode === "equal" ? (
        <EqualSplitFields
          unpaidParts={parts.filter(({ isPaid }) => !isPaid)}
          maxCount={maxCount}
          onChangeCount={setPartCount}
        />
      ) : (
        <LineAssigner lines={lines} parts={parts} onChange={setDraftParts} />
      )}
      {tab.split && <Button variant="text" label={t("commands.removeSplit")} onPress={deleteSplit} />}
    </GuardedSheet>
  );
}
