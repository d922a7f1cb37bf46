const path = require("node:path");

/** Packages that publish untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "sonner-native",
  "@shopify/flash-list",
  "@gorhom",
  "gifted-charts-core",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, "../.."),
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/native/native-modules.ts"],
  };
}

// The app's heartbeat and cache timers run for the life of the process.
module.exports = {
  forceExit: true,
  maxWorkers: 2,
  projects: ["android", "ios"].map(createProject),
  testTimeout: 300_000,
};
