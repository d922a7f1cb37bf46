const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "indexedDB",
  "BroadcastChannel",
];

const NON_TEXT_PARENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!="AppText"])';
const STRING_CHILD = ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])';

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "tmp/", "expo-env.d.ts"] },
  expoConfig,
  {
    // TypeScript checks these, and the plugin would parse every imported package to repeat it.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "**/*.web.{ts,tsx}"],
    rules: { "no-restricted-globals": ["error", ...BROWSER_GLOBALS] },
  },
  {
    files: ["{app,presentation}/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: `${NON_TEXT_PARENT} > ${STRING_CHILD}`,
          message:
            "A string must be inside AppText. A browser renders it anywhere, but React Native does not.",
        },
      ],
    },
  },
]);
