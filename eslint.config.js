const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");

/** A layer may import only the layers after it. */
const LAYERS = [
  "routes",
  "screens",
  "components",
  "hooks",
  "provider",
  "actions",
  "interfaces",
  "domain",
];
const RESOURCES = ["theme", "translations"];
const UI_FREE_LAYERS = ["actions", "interfaces", "domain", "services"];

const toPaths = (directories) => directories.map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: toPaths([...LAYERS.slice(0, index), "services"]),
  })),
  { target: toPaths(RESOURCES), from: toPaths([...LAYERS, "services"]) },
  { target: toPaths(UI_FREE_LAYERS), from: toPaths(RESOURCES) },
  {
    target: "./src/services",
    from: toPaths(LAYERS.slice(0, LAYERS.indexOf("interfaces"))),
  },
  { target: "./src/App.tsx", from: "./src/services" },
  {
    target: ["./src", "./index.ts"],
    from: ["./dev", "./test", "./e2e", "./bench", "./scripts"],
  },
];

const HERMES_MESSAGE =
  "Hermes does not implement this, so it would crash on a phone.";

const HERMES_MISSING_PROPERTIES = [
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  ...[
    "toSorted",
    "groupBy",
    "fromAsync",
    "formatToParts",
    "formatRange",
    "formatRangeToParts",
    "union",
    "intersection",
    "difference",
    "symmetricDifference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property })),
];

const HERMES_MISSING_SYNTAX = [
  // Iterator helpers, such as map.values().filter().
  "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!='next']",
  "Property[key.name=/^(signDisplay|notation|compactDisplay)$/]",
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  expoConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: { "simple-import-sort/imports": "error" },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["test/**", "**/*.test.*"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "e2e/**", "**/*.test.*"],
    languageOptions: {
      parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-globals": [
        "error",
        ...["crypto", "Iterator"].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
        {
          property: "localeCompare",
          message: "It stalls Android; reuse one Intl.Collator.",
        },
        {
          object: "Alert",
          property: "alert",
          message: "Use showPrompt from useFeedback.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        ...HERMES_MISSING_SYNTAX.map((selector) => ({
          selector,
          message: HERMES_MESSAGE,
        })),
        {
          selector:
            "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message:
            "NativeWind drops a style function on phones; use active: classes.",
        },
      ],
    },
  },
  {
    files: ["src/{domain,actions}/**/*.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo)",
              message: "domain and actions are plain TypeScript.",
            },
          ],
        },
      ],
    },
  },
]);
