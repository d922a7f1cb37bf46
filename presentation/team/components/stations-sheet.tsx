import { intersection } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { assignStationsCommand } from "@/core/staff/commands/assign-stations.command";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { MultiChoiceField } from "@/presentation/theme/components/choice-field";
import type { MemberSheetProps } from "./member-sheet.types";

const formSchema = z.object({ stations: z.array(nameSchema) });

export function StationsSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("team");
  const client = useRestaurantClient();
  const restaurant = useRestaurant();
  const form = useZodForm(formSchema, { stations: intersection(member.stations, restaurant.stations) });
  const options = restaurant.stations.map((station) => ({ value: station, label: station }));
  return (
    <FormSheet
      form={form}
      title={t("stations.title")}
      onSubmit={({ stations }) =>
        client.executeCommand(assignStationsCommand, { staffId: member.id, stations })
      }
      onClose={onClose}
    >
      <FormField form={form} name="stations">
        {(binding) => (
          <MultiChoiceField
            {...binding}
            label={t("stations.label", { name: member.name })}
            hint={t("stations.hint")}
            options={options}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
