import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { LIMITS } from "@/core/common/limits";
import { normalizeName } from "@/core/common/text";
import { addTablesCommand } from "@/core/tables/commands/add-tables.command";
import { removeTableCommand } from "@/core/tables/commands/remove-table.command";
import { updateTableCommand } from "@/core/tables/commands/update-table.command";
import { tableDetailsSchema, type Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { createLabelRun, listAreas, suggestNextLabel } from "@/core/tables/rules/table-labels";
import { createId } from "@/helpers/adapters/create-id";
import { DeleteButton } from "@/presentation/shared/components/delete-button";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { createNumberTextSchema } from "@/presentation/shared/forms/text-schemas";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { StepperRow } from "@/presentation/theme/components/stepper";

const countSchema = createNumberTextSchema().pipe(z.number().min(1).max(LIMITS.tables));
const formSchema = tableDetailsSchema.extend({ count: countSchema });
const DEFAULT_SEATS = 4;

/** Edits `table`, or adds one table or a numbered run when `table` is `null`. */
export function TableFormSheet({
  table,
  onClose,
}: {
  table: Table | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("tables");
  const client = useRestaurantClient();
  const tables = useDocuments(tablesQuery);
  const form = useZodForm(formSchema, {
    label: table?.label ?? suggestNextLabel(tables),
    seats: table?.seats ?? DEFAULT_SEATS,
    area: table?.area ?? "",
    count: "1",
  });
  const [firstLabel, countText] = useWatch({ control: form.control, name: ["label", "count"] });
  const previewLabels = createLabelRun(firstLabel.trim(), countSchema.safeParse(countText).data ?? 1);
  const runHint =
    previewLabels.length > 1
      ? t("form.runPreview", { first: previewLabels[0], last: previewLabels.at(-1) })
      : t("form.runHint");

  const saveTables = ({
    label,
    seats,
    area: typedArea,
    count,
  }: z.output<typeof formSchema>): Promise<unknown> => {
    const area =
      listAreas(tables.filter(({ id }) => id !== table?.id)).find(
        (name) => normalizeName(name) === normalizeName(typedArea),
      ) ?? typedArea;
    if (table) return client.executeCommand(updateTableCommand, { id: table.id, label, seats, area });
    const newTables = createLabelRun(label, count).map((runLabel) => ({
      id: createId(),
      qrToken: createId(),
      label: runLabel,
      seats,
      area,
    }));
    return client.executeCommand(addTablesCommand, { tables: newTables });
  };
  const removeTable = async (id: string): Promise<void> => {
    await client.executeCommand(removeTableCommand, { id });
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={table ? formatTableTitle(table.label) : t("add")}
      onSubmit={saveTables}
      onClose={onClose}
    >
      <FormTextField form={form} name="label" label={t("form.label")} />
      {!table && (
        <FormTextField form={form} name="count" label={t("form.count")} hint={runHint} inputMode="numeric" />
      )}
      <FormField form={form} name="seats">
        {(binding) => <StepperRow {...binding} label={t("form.seats")} min={1} max={LIMITS.covers} />}
      </FormField>
      <FormTextField
        form={form}
        name="area"
        label={t("form.area")}
        placeholder={t("form.areaPlaceholder")}
        autoCapitalize="words"
      />
      {table && (
        <DeleteButton
          label={t("remove.action")}
          confirmationTitle={t("remove.title", { table: formatTableTitle(table.label) })}
          confirmationMessage={t("remove.message")}
          onDelete={() => removeTable(table.id)}
        />
      )}
    </FormSheet>
  );
}
