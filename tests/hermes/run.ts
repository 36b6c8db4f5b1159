import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { loadConfig, runBuild } from "@expo/metro/metro";
import { inputsFor, NOW } from "./inputs";

// Runs the rules on Hermes and on Node, and compares. Then it times the long jobs on Hermes.

const HOW_TO_GET_ONE = `HERMES must name a Hermes VM. To build the app's own, which takes about ten minutes and no phone SDK:

  apt install cmake ninja-build libicu-dev g++
  git clone --depth 1 --branch 250829098.0.0-stable https://github.com/facebook/hermes
  cmake -S hermes -B hermes/out -G Ninja -DCMAKE_BUILD_TYPE=Release -DHERMES_ENABLE_TEST_SUITE=OFF
  ninja -C hermes/out hermes
  HERMES=$PWD/hermes/out/bin/hermes npm run test:hermes`;

const HERMES = process.env.HERMES ?? "";
const SEED = Number(process.env.SEED ?? 20270106);
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;
const SCRIPT = "build/hermes/script.js";
const ZONES = ["Asia/Kolkata", "Asia/Dhaka", "America/New_York", "America/Santiago"];

const output = (program, ...args) =>
  JSON.parse(execFileSync(program, args, { encoding: "utf8", maxBuffer: Infinity }));

function onHermes(code, inputs) {
  writeFileSync(SCRIPT, `var INPUTS = ${JSON.stringify(JSON.stringify(inputs))};\n${code}`);
  execFileSync(HERMESC, ["-O", "-w", "-emit-binary", "-out", `${SCRIPT}.hbc`, SCRIPT]);
  return output(HERMES, "-b", `${SCRIPT}.hbc`);
}

async function main() {
  mkdirSync("build/hermes", { recursive: true });
  const config = await loadConfig({ config: "tests/hermes/metro.config.js" });
  const { code } = await runBuild(config, {
    entry: "tests/hermes/main.ts",
    platform: "android",
    minify: false,
    customTransformOptions: { engine: "hermes" },
  });
  Date.now = () => NOW;

  for (const [place, zone] of ZONES.entries()) {
    process.env.TZ = zone;
    const results = onHermes(code, await inputsFor(SEED + place, "small"));
    const counts = Object.entries(output(process.execPath, SCRIPT)).map(([kind, expected]) => {
      assert(expected.length > 0 && results[kind].length === expected.length, kind);
      expected.forEach((result, index) =>
        assert.deepEqual({ zone, kind, result: results[kind][index] }, { zone, kind, result }),
      );
      return `${expected.length} ${kind}`;
    });
    console.log(`In ${zone}, Hermes agrees with Node on ${counts.join(", ")}.`);
  }

  process.env.TZ = ZONES[0];
  console.table(onHermes(code, { ...(await inputsFor(SEED, "usual")), timed: true }));
}

if (existsSync(HERMES)) void main();
else {
  console.error(HOW_TO_GET_ONE);
  process.exitCode = 1;
}
