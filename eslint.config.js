const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** A folder imports only from those after it. */
const LAYERS = ["app", "components", "hooks", "store", "lib", "constants"];

const importDirection = LAYERS.map((layer, depth) => ({
  files: [`${layer}/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${[...LAYERS.slice(0, depth), "tests", "bench"].join("|")})(/|$)`,
            message: `Imports go one way: ${LAYERS.join(", ")}.`,
          },
          {
            regex: "^(@/lib/|(\\.\\./)+(lib/)?)db/[^/]+/",
            message: "Outside lib/db, import a folder's index.ts.",
          },
          ...(depth >= LAYERS.indexOf("lib")
            ? [
                {
                  regex: "^(react|react-i18next|zustand|@react-navigation/.*)$",
                  message: "The background task uses lib/ with no React.",
                },
              ]
            : []),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ["dist", "build", "android", "ios", ".expo", "test-results"] },
  expo,
  ...importDirection,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // Only Metro knows this name.
      "import/no-unresolved": ["error", { ignore: ["^expo-sqlite-pool$"] }],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    rules: {
      "no-console": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]",
          message: "Colours come from constants/palettes.json.",
        },
        { selector: "JSXText[value=/[A-Za-z]/]", message: "Strings come from the language files." },
      ],
    },
  },
  {
    files: ["*.js", "scripts/**/*.js", "tests/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly", Buffer: "readonly" } },
  },
]);
