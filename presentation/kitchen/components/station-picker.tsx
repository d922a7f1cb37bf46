import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { includesStation } from "@/core/kitchen/rules/stations";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import type { StationSelection } from "../hooks/use-station-selection";

interface StationPickerProps extends StationSelection {
  /** The station of each ticket that is pending or preparing. */
  ticketStations: string[];
}

export const StationPicker = memo(function StationPicker({
  availableStations,
  assignedStations,
  selectedStations,
  selectStations,
  ticketStations,
}: StationPickerProps): ReactElement {
  const { t } = useTranslation("kitchen");
  const renderChip = (label: string, stations: string[]): ReactElement => (
    <Chip
      key={JSON.stringify(stations)}
      label={label}
      count={ticketStations.filter((station) => includesStation(stations, station)).length}
      isSelected={isEqual(stations, selectedStations)}
      onPress={() => selectStations(stations)}
    />
  );
  return (
    <ChipBar>
      {assignedStations.length > 1 && renderChip(t("stations.assigned"), assignedStations)}
      {assignedStations.map((station) => renderChip(station, [station]))}
      {renderChip(t("stations.all"), [])}
      {availableStations
        .filter((station) => !assignedStations.includes(station))
        .map((station) => renderChip(station, [station]))}
    </ChipBar>
  );
}, isEqual);
