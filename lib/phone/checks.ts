import { tryScratchLedger } from "@/lib/db/trial";
import { beginFile } from "@/lib/device/copy-files";
import { CHUNK_BYTES } from "@/lib/device/file-types";
import { newId } from "@/lib/device/ids";
import { keystore } from "@/lib/device/keystore";
import { unprintedScripts } from "@/lib/device/trial-print";
import { webApp } from "@/lib/device/web-app";
import type { Locale } from "@/lib/i18n/locale";
import { detailOf } from "@/lib/i18n/translator";
import { alarmHindrances, deviceAlarms } from "@/lib/reminders/alarms";
import { judged, type CheckName, type CheckOutcome } from "./outcome";
import { sampleLines } from "./sample";
import { trialPage } from "./trial-page";

export interface PhoneCheck {
  name: CheckName;
  /** Whether it passed, or a whole outcome where there is more to say. */
  probe(locale: Locale): Promise<boolean | CheckOutcome>;
}

async function tryKeystore(): Promise<boolean | CheckOutcome> {
  const value = newId();
  await keystore.set("trial", value);
  const found = await keystore.get("trial").finally(() => keystore.remove("trial"));
  if (found !== value) return false;
  return webApp ? { verdict: "limited", words: "phone.checks.keystore.browser" } : true;
}

/** Long enough to be read in two pieces, as a copy is. */
async function tryFile(): Promise<boolean> {
  const written = Uint8Array.from({ length: CHUNK_BYTES + 1000 }, (_, place) => place % 251);
  const file = beginFile("trial.bin", "application/octet-stream");
  try {
    file.append(written);
  } catch (failure) {
    file.abandon();
    throw failure;
  }
  const found = new Uint8Array(written.length);
  let size = 0;
  for await (const chunk of file.readBack()) {
    found.set(chunk, size);
    size += chunk.length;
  }
  return written.every((byte, place) => byte === found[place]);
}

async function tryPdf(locale: Locale): Promise<CheckOutcome> {
  const missing = await unprintedScripts(await trialPage(locale));
  if (missing.length > 0)
    return { verdict: "failed", words: "phone.checks.pdf.noFont", cause: missing.join(", ") };
  return webApp ? { verdict: "passed", words: "phone.checks.pdf.browser" } : judged("pdf", true);
}

async function readPermissions(): Promise<true | CheckOutcome> {
  const missing = await deviceAlarms.missingPermissions();
  return (
    !missing[0] || { verdict: "failed", words: `notes.missing.${missing[0]}`, cause: missing.join(", ") }
  );
}

/** They work on scratch data, and clear it away. */
export const TRIALS: PhoneCheck[] = [
  { name: "database", probe: () => tryScratchLedger(sampleLines().join("\n")).then(() => true) },
  { name: "keystore", probe: tryKeystore },
  { name: "files", probe: tryFile },
  { name: "pdf", probe: tryPdf },
];

/** These only read a setting, so they can be asked again whenever it may have changed. */
export function settingChecks(): Record<"reminders" | "storage", PhoneCheck[]> {
  const [app, hindrances] = [webApp, alarmHindrances];
  if (app) {
    const storage: PhoneCheck[] = [
      { name: "offline", probe: async () => app.state().worksOffline },
      { name: "kept", probe: app.keepsFiles },
    ];
    return { reminders: [], storage };
  }
  const reminders: PhoneCheck[] = [{ name: "permissions", probe: readPermissions }];
  if (hindrances) {
    for (const name of ["battery", "volume"] as const)
      reminders.push({ name, probe: async () => !(await hindrances()).includes(name) });
  }
  return { reminders, storage: [] };
}

/** A failure is an outcome like any other. */
export async function runPhoneCheck({ name, probe }: PhoneCheck, locale: Locale): Promise<CheckOutcome> {
  try {
    const found = await probe(locale);
    return typeof found === "boolean" ? judged(name, found) : found;
  } catch (failure) {
    const failed = judged(name, false, detailOf(failure) || String(failure));
    // A setting that cannot be read is not known to be wrong.
    return TRIALS.some((trial) => trial.name === name) ? failed : { ...failed, words: "phone.unreadable" };
  }
}
