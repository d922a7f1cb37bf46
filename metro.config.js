const { createMetroConfig } = require("./scripts/metro-config");

module.exports = createMetroConfig(__dirname);
