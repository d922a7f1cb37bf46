import { without } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { assignTablesCommand } from "@/core/staff/commands/assign-tables.command";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import type { Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { listAreas, sortTables } from "@/core/tables/rules/table-labels";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { MultiChoiceField } from "@/presentation/theme/components/choice-field";
import type { Option } from "@/presentation/theme/components/field";
import { Notice } from "@/presentation/theme/components/notice";
import type { MemberSheetProps } from "./member-sheet.types";

const formSchema = z.object({ tableIds: z.array(idSchema) });

export function TablesSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("team");
  const client = useRestaurantClient();
  const tables = sortTables(useDocuments(tablesQuery));
  const namesById = new Map(useDocuments(staffQuery).map(({ id, name }) => [id, name]));
  const form = useZodForm(formSchema, { tableIds: member.tables.map(({ id }) => id) });

  const createOption = ({ id, label, waiterIds }: Table): Option<string> => {
    const otherWaiterNames = without(waiterIds, member.id).flatMap(
      (waiterId) => namesById.get(waiterId) ?? [],
    );
    return { value: id, label: [label, ...otherWaiterNames].join(" · ") };
  };
  return (
    <FormSheet
      form={form}
      title={t("tables.title")}
      onSubmit={({ tableIds }) =>
        client.executeCommand(assignTablesCommand, { staffId: member.id, tableIds })
      }
      onClose={onClose}
    >
      <Notice tone="neutral" message={tables.length > 0 ? t("tables.hint") : t("tables.empty")} />
      {listAreas(tables).map((area) => (
        <FormField key={area} form={form} name="tableIds">
          {(binding) => (
            <MultiChoiceField
              {...binding}
              label={area || t("tables.title")}
              options={tables.filter((table) => table.area === area).map(createOption)}
            />
          )}
        </FormField>
      ))}
    </FormSheet>
  );
}
