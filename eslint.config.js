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
          {
            regex: "^date-fns$",
            message: "Import each function by its own path, or all of them load at the start.",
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

/** Node and Chromium have these, so no other test would notice them. */
const ON_HERMES = "Hermes, the phone's engine, lacks this.";
const NOT_ON_HERMES = {
  globals: [
    "WebAssembly",
    "crypto",
    "Worker",
    "Iterator",
    "SharedArrayBuffer",
    "Atomics",
    "FinalizationRegistry",
  ],
  methods: ["toSorted"],
  members: [
    "Object.groupBy",
    "Map.groupBy",
    "Array.fromAsync",
    "RegExp.escape",
    "Intl.PluralRules",
    "Intl.Segmenter",
    "Intl.ListFormat",
    "Intl.RelativeTimeFormat",
  ],
  iteratorHelper:
    "CallExpression[callee.property.name=/^(map|flatMap|filter|find|some|every|reduce|forEach|take|drop|toArray)$/] > MemberExpression > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name='matchAll'])",
};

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
        { selector: NOT_ON_HERMES.iteratorHelper, message: `An iterator's helper. ${ON_HERMES}` },
        { selector: "JSXText[value=/[A-Za-z]/]", message: "Strings come from the language files." },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: ["**/*.web.*"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NOT_ON_HERMES.globals.map((name) => ({ name, message: ON_HERMES })),
      ],
      "no-restricted-properties": [
        "error",
        ...NOT_ON_HERMES.methods.map((property) => ({ property, message: ON_HERMES })),
        ...NOT_ON_HERMES.members
          .map((member) => member.split("."))
          .map(([object, property]) => ({ object, property, message: ON_HERMES })),
      ],
    },
  },
  {
    files: ["*.js", "scripts/**/*.js", "tests/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly", Buffer: "readonly" } },
  },
]);
