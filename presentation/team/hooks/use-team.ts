import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import { normalizeName } from "@/core/common/text";
import type { Staff } from "@/core/staff/models/staff.model";
import { staffContactsQuery, staffQuery } from "@/core/staff/queries/staff.queries";
import { filterWaiterTables } from "@/core/staff/rules/waiter-tables";
import type { LiveResult } from "@/core/sync/live-queries";
import type { Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { sortTables } from "@/core/tables/rules/table-labels";
import { useDocuments, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";

export interface TeamMember extends Staff {
  /** Addresses are not saved on the device, so this is `undefined` until they load. */
  email: string | undefined;
  tables: Table[];
}

export function useTeam(): { members: TeamMember[]; status: LiveResult["status"] } {
  const { documents: roster, status } = useLiveQuery(staffQuery);
  const contacts = useDocuments(staffContactsQuery);
  const tables = useDocuments(tablesQuery);
  const members = useMemo(() => {
    const emailsById = new Map(contacts.map(({ id, email }) => [id, email]));
    const sortedTables = sortTables(tables);
    return sortBy(roster, [({ name }) => normalizeName(name)]).map((staff) => ({
      ...staff,
      email: emailsById.get(staff.id),
      tables: filterWaiterTables(sortedTables, staff.id),
    }));
  }, [roster, contacts, tables]);
  return { members, status };
}
