import * as fc from "fast-check";
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { transpile } from "typescript";

// Runs on Linux when HERMES names a Hermes VM. It needs a C compiler too.
const HERMES = process.env.HERMES;
const FOLDER = resolve("build/zone");

// Kathmandu once kept India's time, and Phoenix is Denver without its summer time.
const ZONES = [
  "Asia/Kolkata",
  "Asia/Dhaka",
  "Asia/Kathmandu",
  "Asia/Dubai",
  "Europe/London",
  "America/Denver",
  "America/Phoenix",
  "Australia/Sydney",
];
const MOMENTS = [0, 183].map((days) => Date.now() + days * 86_400_000);

/** Before each move the app has worked out a reminder's coming times, this many days apart. */
const MOVES = fc.sample(fc.tuple(fc.constantFrom(...ZONES), fc.constantFrom(0, 1, 7, 30)), 200);

const RIGHT_CLOCKS = MOVES.map(([timeZone]) =>
  MOMENTS.map((at) => new Date(at).toLocaleTimeString("en-GB", { timeZone })).join(),
);

function clocksOnHermes(afterMove) {
  const script = `const exports = {};
    ${transpile(readFileSync("lib/device/zone.ts", "utf8"), { target: "es2022", module: "commonjs" })}
    for (const [zone, days] of ${JSON.stringify(MOVES)}) {
      for (let ring = 0; ring < 1000; ring += 1) new Date(Date.now() + ring * days * 864e5).getHours();
      print("TZ=" + zone);
      ${afterMove};
      print([${MOMENTS}].map((at) => new Date(at).toTimeString().slice(0, 8)).join());
    }`;
  writeFileSync(`${FOLDER}/moves.js`, script);
  const env = { TZ: ZONES[0], LD_PRELOAD: `${FOLDER}/moving-zone.so` };
  return execFileSync(HERMES, ["-w", `${FOLDER}/moves.js`], { env, encoding: "utf8" })
    .trim()
    .split("\n");
}

(HERMES ? describe : describe.skip)("on Hermes, in a new zone", () => {
  beforeAll(() => {
    mkdirSync(FOLDER, { recursive: true });
    execFileSync("cc", ["-shared", "-fPIC", "-o", `${FOLDER}/moving-zone.so`, "tests/phone/moving-zone.c"]);
  });

  test("the clock stays behind by itself", () => {
    expect(clocksOnHermes("")).not.toEqual(RIGHT_CLOCKS);
  });

  test("refreshZone brings it along", () => {
    expect(clocksOnHermes("refreshZone()")).toEqual(RIGHT_CLOCKS);
  });
});
