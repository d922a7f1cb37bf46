import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "@/core/common/limits";
import { getBusinessDate, getTimestamp } from "@/core/common/time";
import { saveReservationCommand } from "@/core/reservations/commands/save-reservation.command";
import {
  reservationDetailsSchema,
  type ReservationDetails,
} from "@/core/reservations/models/reservation.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { sortTables } from "@/core/tables/rules/table-labels";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatTableDetails } from "@/presentation/shared/lib/format-table-details";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { DateField, TimeField } from "@/presentation/theme/components/date-time/date-time-fields";
import { SelectField } from "@/presentation/theme/components/select-field";
import { StepperRow } from "@/presentation/theme/components/stepper";
import { tw } from "@/presentation/theme/lib/tw";
import { BookingWarnings } from "./booking-warnings";

export interface ReservationEditor {
  id: string;
  title: string;
  initialDetails: ReservationDetails;
}

interface ReservationSheetProps extends ReservationEditor {
  onSaved: (businessDate: string) => void;
  onClose: () => void;
}

export function ReservationSheet({
  id,
  title,
  initialDetails,
  onSaved,
  onClose,
}: ReservationSheetProps): ReactElement {
  const { t } = useTranslation("reservations");
  const client = useRestaurantClient();
  const restaurant = useRestaurant();
  const form = useZodForm(reservationDetailsSchema, initialDetails);
  const [date, minuteOfDay, partySize, tableId] = useWatch({
    control: form.control,
    name: ["date", "minuteOfDay", "partySize", "tableId"],
  });
  const at = getTimestamp(date, minuteOfDay, restaurant.timezone);
  const tableOptions = sortTables(useDocuments(tablesQuery)).map((table) => ({
    value: table.id,
    label: formatTableTitle(table.label),
    description: formatTableDetails(table),
  }));

  const saveReservation = async (details: ReservationDetails): Promise<void> => {
    await client.executeCommand(saveReservationCommand, { ...details, id });
    onSaved(getBusinessDate(at, restaurant));
  };

  return (
    <FormSheet form={form} title={title} onSubmit={saveReservation} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={t("form.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField form={form} name="phone" label={t("form.phone")} inputMode="tel" />
      <FormField form={form} name="partySize">
        {(binding) => <StepperRow {...binding} label={t("form.partySize")} min={1} max={LIMITS.covers} />}
      </FormField>
      <View style={tw`flex-row flex-wrap gap-x-2 gap-y-4`}>
        <View style={tw`grow`}>
          <FormField form={form} name="date">
            {(binding) => <DateField {...binding} label={t("form.date")} />}
          </FormField>
        </View>
        <View style={tw`grow`}>
          <FormField form={form} name="minuteOfDay">
            {(binding) => <TimeField {...binding} label={t("form.time")} />}
          </FormField>
        </View>
      </View>
      <FormField form={form} name="tableId">
        {(binding) => (
          <SelectField
            {...binding}
            label={t("form.table")}
            options={[{ value: null, label: t("form.anyTable") }, ...tableOptions]}
          />
        )}
      </FormField>
      <BookingWarnings draft={{ id, at, partySize, tableId }} />
      <FormTextField form={form} name="note" label={t("form.note")} placeholder={t("form.notePlaceholder")} />
    </FormSheet>
  );
}
