import { z } from "zod";
import { create } from "zustand";
import { ALERT_SOUNDS } from "@/core/kitchen/models/alert-sound";
import { printerSchema } from "@/core/kitchen/models/printer.model";
import { stationChoiceSchema } from "@/core/kitchen/rules/stations";
import { parseStoredValue, writeStoredValue, type DeviceStorage } from "@/core/sync/device-storage";
import { getDeviceLanguage, i18n } from "@/helpers/i18n";

const deviceSettingsSchema = z.object({
  language: z.enum(["en", "hi"]).catch(getDeviceLanguage),
  sound: z.enum(ALERT_SOUNDS).catch("bell"),
  printer: printerSchema.nullable().catch(null),
  printsNewTickets: z.boolean().catch(false),
  stationChoice: stationChoiceSchema.nullable().catch(null),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** Mirrors the DeviceSetting table, which has one row per field. */
export const useDeviceSettings = create<DeviceSettings>(() => deviceSettingsSchema.parse({}));

useDeviceSettings.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export async function loadDeviceSettings(storage: DeviceStorage): Promise<void> {
  const rows = await storage.listItems("DeviceSetting", "");
  const storedSettings = Object.fromEntries(rows.map(({ key, value }) => [key, parseStoredValue(value)]));
  useDeviceSettings.setState(deviceSettingsSchema.parse(storedSettings));
}

export async function saveDeviceSetting<Key extends keyof DeviceSettings>(
  storage: DeviceStorage,
  key: Key,
  value: DeviceSettings[Key],
): Promise<void> {
  useDeviceSettings.setState({ [key]: value });
  await writeStoredValue(storage, "DeviceSetting", key, value);
}
