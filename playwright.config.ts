import { defineConfig } from "@playwright/test";
import { CHROMIUM } from "./scripts/chromium";

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: "tests/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 740 },
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    // Storing the build costs more than most tests do. Those that need it allow it.
    serviceWorkers: "block",
    actionTimeout: 15_000,
    launchOptions: CHROMIUM,
  },
  webServer: { command: `sirv dist --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
