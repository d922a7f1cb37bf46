const { expo } = require("../app.json");

module.exports = { ...expo, name: "Parosa Dev", experiments: {} };
