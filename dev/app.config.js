const path = require("node:path");
const { cloneDeepWith } = require("es-toolkit");
const { expo } = require("../app.json");

/** Asset paths are relative to the project directory, which here is `dev/`. */
function rebaseAssetPath(value) {
  return typeof value === "string" && value.startsWith("./assets/") ? `.${value}` : undefined;
}

module.exports = {
  ...cloneDeepWith(expo, rebaseAssetPath),
  // Expo resolves this one path against the working directory.
  web: { ...expo.web, favicon: path.resolve(__dirname, "..", expo.web.favicon) },
  experiments: {},
};
