import { sortBy } from "es-toolkit";
import { html } from "hono/html";
import { addDays, formatMinuteOfDay, parseLocalDate } from "@/core/common/time";
import type { Hours } from "@/core/offers/models/hours.model";
import { isAllDayWindow } from "@/core/offers/rules/time-windows";
import { getDayWindows } from "@/core/offers/rules/weekly-hours";
import type { GuestContext } from "../guest-context";
import type { Markup } from "./elements";

const LISTED_DAY_COUNT = 7;
/** An en dash and a word joiner. */
const NON_BREAKING_DASH = "–\u2060";

function describeDayHours({ t }: GuestContext, hours: Hours, localDate: string): string {
  const windows = getDayWindows(hours, parseLocalDate(localDate).day());
  if (windows.length === 0 || hours.closedDates.includes(localDate)) return t("page.hours.closed");
  if (windows.some(isAllDayWindow)) return t("page.hours.allDay");
  return sortBy(windows, ["start"])
    .map(({ start, end }) => `${formatMinuteOfDay(start)}${NON_BREAKING_DASH}${formatMinuteOfDay(end)}`)
    .join(", ");
}

/** Today's hours, which expand to the next seven days with their closed dates. */
export function renderOpeningHours(guest: GuestContext, hours: Hours): Markup {
  const { menu, language, t } = guest;
  const dateFormat = new Intl.DateTimeFormat(`${language}-IN`, {
    weekday: "short",
    day: "numeric",
    month: "short",
    timeZone: "UTC",
  });
  const rows = Array.from({ length: LISTED_DAY_COUNT }, (_, dayOffset) => {
    const localDate = addDays(menu.localDate, dayOffset);
    return html`<dt>${dateFormat.format(parseLocalDate(localDate).toDate())}</dt>
      <dd>${describeDayHours(guest, hours, localDate)}</dd>`;
  });
  return html`<details>
    <summary>
      <span class="pill ${menu.isOpen ? "success" : "danger"}"
        >${t(menu.isOpen ? "page.hours.openNow" : "page.hours.closedNow")}</span
      >
      ${t("page.hours.today", { hours: describeDayHours(guest, hours, menu.localDate) })}
    </summary>
    <dl>${rows}</dl>
  </details>`;
}
