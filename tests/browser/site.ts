import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { extname, join } from "node:path";
import { buildWorker } from "../../scripts/build-worker";
import { test as base } from "./shop";

const TYPES = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".json": "application/json",
  ".wasm": "application/wasm",
};

/** A copy of the web build on a server of its own, which a test can change or stop. */
class Site {
  private server = createServer(async (request, response) => {
    const path = request.url.split("?")[0].replace(/\/$/, "/index.html");
    const body = await readFile(join(this.folder, path)).catch(() => undefined);
    // With no-store, whatever works offline came from the worker.
    const type = TYPES[extname(path)] ?? "application/octet-stream";
    response.writeHead(body ? 200 : 404, { "Content-Type": type, "Cache-Control": "no-store" }).end(body);
  });

  constructor(readonly folder: string) {
    cpSync("dist", folder, { recursive: true });
  }

  async start() {
    await new Promise((resolve) => this.server.listen(0, "127.0.0.1", resolve));
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  files() {
    return readdirSync(this.folder, { recursive: true })
      .filter((name) => extname(name))
      .map((name) => `/${name}`);
  }

  edit(path: string, change: (text: string) => string) {
    writeFileSync(join(this.folder, path), change(readFileSync(join(this.folder, path), "utf8")));
  }

  /** Puts a later build in place of this one. Its page and its code each say which they are. */
  async publish(version: number) {
    const [code] = /\/_expo\S*\/index-\w+\.js/.exec(readFileSync(join(this.folder, "index.html"), "utf8"));
    const renamed = code.replace(/\w+\.js$/, `${String(version).repeat(32)}.js`);
    this.edit(code, (text) => `${text}\nwindow.codeVersion = ${version};`);
    renameSync(join(this.folder, code), join(this.folder, renamed));
    this.edit(
      "/index.html",
      (text) => `${text.replace(code, renamed)}<script>window.pageVersion = ${version}</script>`,
    );
    await buildWorker(this.folder);
  }
}

export const test = base.extend<{ site: Site }>({
  serviceWorkers: "allow",
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: ({}, provide, info) => provide(new Site(info.outputPath("site"))),
  baseURL: async ({ site }, provide) => {
    await provide(await site.start());
    site.stop();
  },
});
