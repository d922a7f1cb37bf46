/** Strings that occur only in `dev/`: test logins, demo data, fakes and the settable clock. */
const DEV_MARKERS = [
  "parosa.test",
  "demo-parosa",
  "Demo logins",
  "Saffron Courtyard",
  "/api/token",
  "fake-upi-key",
  "parosa-clock-offset",
  "PAROSA_PORT_OFFSET",
];

export function findDevMarkers(bundle: Buffer) {
  return DEV_MARKERS.filter((marker) => bundle.includes(marker));
}
