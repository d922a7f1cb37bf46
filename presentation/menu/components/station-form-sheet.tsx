import { without } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { addStationCommand } from "@/core/kitchen/commands/add-station.command";
import { removeStationCommand } from "@/core/kitchen/commands/remove-station.command";
import { renameStationCommand } from "@/core/kitchen/commands/rename-station.command";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Button } from "@/presentation/theme/components/button";
import { ChoiceField } from "@/presentation/theme/components/choice-field";

const nameFormSchema = z.object({ name: nameSchema });
const removalFormSchema = z.object({ replacement: nameSchema });

function RemoveStationSheet({ station, onClose }: { station: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const otherStations = without(useRestaurant().stations, station);
  const form = useZodForm(removalFormSchema, { replacement: otherStations[0] });
  const options = otherStations.map((name) => ({ value: name, label: name }));
  return (
    <FormSheet
      form={form}
      title={t("stations.removeTitle", { name: station })}
      submitLabel={t("stations.remove")}
      submitVariant="destructive"
      onSubmit={({ replacement }) => client.executeCommand(removeStationCommand, { station, replacement })}
      onClose={onClose}
    >
      <FormField form={form} name="replacement">
        {(binding) => <ChoiceField {...binding} label={t("stations.replacement")} options={options} />}
      </FormField>
    </FormSheet>
  );
}

interface StationFormSheetProps {
  /** `null` adds a station. */
  station: string | null;
  onClose: () => void;
}

export function StationFormSheet({ station, onClose }: StationFormSheetProps): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const { stations } = useRestaurant();
  const form = useZodForm(nameFormSchema, { name: station ?? "" });
  const [isRemoving, setIsRemoving] = useState(false);
  if (station !== null && isRemoving) return <RemoveStationSheet station={station} onClose={onClose} />;

  const saveStation = ({ name }: { name: string }): Promise<unknown> =>
    station === null
      ? client.executeCommand(addStationCommand, { name })
      : client.executeCommand(renameStationCommand, { station, name });
  return (
    <FormSheet form={form} title={station ?? t("stations.add")} onSubmit={saveStation} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={t("stations.name")}
        placeholder={t("stations.namePlaceholder")}
        autoCapitalize="words"
      />
      {station !== null && stations.length > 1 && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("stations.remove")}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </FormSheet>
  );
}
