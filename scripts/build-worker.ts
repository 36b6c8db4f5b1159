import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Writes sw.js into an exported web build. It stores every file there, and answers for nothing else. */
export async function buildWorker(folder: string): Promise<string> {
  const digestOf = (file: string): string =>
    `sha256-${createHash("sha256")
      .update(readFileSync(join(folder, file)))
      .digest("base64")}`;

  const { count, size, warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    // By default Workbox passes over node_modules, under which Expo puts the fonts and SQLite, and over large files.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A file that is not this build's, from a half-done upload or a Wi-Fi sign-in page, fails the whole download.
    manifestTransforms: [
      (files) => ({ manifest: files.map((file) => ({ ...file, integrity: digestOf(file.url) })) }),
    ],
    // These have their content's hash in their names, so what the page has just fetched need not be fetched again.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    // A link that came through a messaging app often has some.
    ignoreURLParametersMatching: [/./],
    // The first visit's page goes on working offline. There is no skipWaiting, so a later build waits for it to close.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  return `sw.js stores ${count} files, ${(size / 1e6).toFixed(1)} MB.`;
}

if (require.main === module) void buildWorker("dist").then(console.log);
