import which from "which";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

function findChromium() {
  const candidates = ["chromium", "chromium-browser", "google-chrome"].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(Boolean);
  if (!executablePath) throw new Error("Chromium was not found on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      // Every host except loopback fails to resolve.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      "--disable-gpu",
      "--disable-quic",
      "--use-fake-device-for-media-stream",
    ],
  };
}
