import type { Option } from "@/presentation/theme/components/field";
import { rawTimeZones } from "@vvo/tzdb";
import { getCalendars } from "expo-localization";

const DEFAULT_TIMEZONE = "Asia/Kolkata";

const CURRENCY_NAMES = {
  INR: "Indian rupee",
  AED: "UAE dirham",
  AUD: "Australian dollar",
  BDT: "Bangladeshi taka",
  BHD: "Bahraini dinar",
  CAD: "Canadian dollar",
  CHF: "Swiss franc",
  EUR: "Euro",
  GBP: "Pound sterling",
  JPY: "Japanese yen",
  KES: "Kenyan shilling",
  KWD: "Kuwaiti dinar",
  LKR: "Sri Lankan rupee",
  MYR: "Malaysian ringgit",
  NPR: "Nepalese rupee",
  NZD: "New Zealand dollar",
  OMR: "Omani rial",
  QAR: "Qatari riyal",
  SAR: "Saudi riyal",
  SGD: "Singapore dollar",
  THB: "Thai baht",
  USD: "US dollar",
  ZAR: "South African rand",
};

export const CURRENCY_OPTIONS: Option<string>[] = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export function getTimezoneOptions(): (Option<string> & { description: string })[] {
  return rawTimeZones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: name.replaceAll("_", " "),
    description: `${countryName}: ${mainCities.join(", ")}`,
  }));
}

/** Maps an alias that devices report, such as `Asia/Calcutta`, to its canonical name. */
export function getDeviceTimezone(): string {
  const deviceTimezone = getCalendars()[0]?.timeZone ?? DEFAULT_TIMEZONE;
  return rawTimeZones.find(({ group }) => group.includes(deviceTimezone))?.name ?? DEFAULT_TIMEZONE;
}
