import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const found = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)))
  .find(existsSync);

const executablePath = process.env.CHROMIUM ?? found;
if (!executablePath) throw new Error("No Chromium on PATH. Install it, or set CHROMIUM to its path.");

/** Launch options for the browser tests and the benchmark. No name resolves, so no request leaves the machine. */
export const CHROMIUM = {
  executablePath,
  args: ["--disable-quic", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
};
