const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const LANGUAGES = ["en", "bn", "hi"];

const flatten = (value, key) =>
  typeof value === "string"
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => flatten(child, `${key}.${name}`));

const readLanguage = (folder) =>
  new Map(
    readdirSync(folder)
      .filter((file) => file.endsWith(".json"))
      .flatMap((file) =>
        flatten(JSON.parse(readFileSync(join(folder, file), "utf8")), file.replace(".json", "")),
      ),
  );

const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();

/** Lists each key that a language lacks, or fills with other placeholders than English does. */
function languageFaults(root = join(__dirname, "../lib/i18n")) {
  const languages = LANGUAGES.map((name) => readLanguage(join(root, name)));
  const keys = [...new Set(languages.flatMap((strings) => [...strings.keys()]))];
  return keys.flatMap((key) =>
    languages.flatMap((strings, index) => {
      const text = strings.get(key);
      if (!text) return [`${LANGUAGES[index]} lacks ${key}`];
      return placeholders(text) === placeholders(languages[0].get(key) ?? text)
        ? []
        : [`${LANGUAGES[index]} has other placeholders in ${key}`];
    }),
  );
}

module.exports = { languageFaults };
