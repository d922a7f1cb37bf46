const { cloneDeepWith } = require("es-toolkit");
const { expo } = require("../app.json");

/** Asset paths are relative to the project directory, which here is `dev/`. */
function rebaseAssetPath(value) {
  return typeof value === "string" && value.startsWith("./assets/") ? `.${value}` : undefined;
}

module.exports = { ...cloneDeepWith(expo, rebaseAssetPath), experiments: {} };
