export function getAppUrl(): URL {
  return new URL(window.location.href);
}
