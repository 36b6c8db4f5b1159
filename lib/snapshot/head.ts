import * as z from "zod/mini";
import type { TimedSettings } from "@/lib/db/changes";
import { absentValues, rulesOf } from "@/lib/db/core";
import { LEDGER_SETTINGS } from "@/lib/db/settings";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { SNAPSHOT_VERSION } from "./format";
import { isoText, isoTime } from "./records";

export interface SnapshotHead extends TimedSettings {
  exportedAt: Instant;
  deviceId: string;
  /** In a record of changes, the snapshot that they follow. */
  follows?: string;
}

const head = z.object({
  exportedAt: isoTime,
  deviceId: z.string().check(z.maxLength(128)),
  settings: z.pipe(
    z.transform((given) =>
      given instanceof Object ? { ...absentValues(LEDGER_SETTINGS), ...given } : given,
    ),
    z.object(rulesOf(LEDGER_SETTINGS)),
  ),
  settingTimes: z.pipe(
    z.transform((given) => given ?? {}),
    z.record(z.string(), isoTime),
  ),
  follows: z.optional(z.string()),
});

export const HEAD_KEYS = ["schemaVersion", ...Object.keys(head.shape), "counts", "checksum"];

/** Every format up to the present one is read. */
export function checkVersion(version: unknown): void {
  if (!Number.isInteger(version) || Number(version) < 1) throw new Refusal("storage.refused.notACopy");
  if (Number(version) > SNAPSHOT_VERSION) throw new Refusal("common.updateApp");
}

export function readHead(fields: Record<string, unknown>): SnapshotHead {
  const { data, error } = head.safeParse(fields);
  if (!error) return data;
  const path = error.issues[0]?.path ?? [];
  if (path.length === 1 && fields[String(path[0])] === undefined)
    throw new Refusal("storage.refused.notACopy");
  throw new Refusal("storage.refused.badPart", { part: path.join(".") });
}

export function writeHead({ exportedAt, deviceId, follows, settings, settingTimes }: SnapshotHead): object {
  return {
    schemaVersion: SNAPSHOT_VERSION,
    exportedAt: isoText(exportedAt),
    deviceId,
    follows,
    settings,
    settingTimes: Object.fromEntries(Object.entries(settingTimes).map(([name, at]) => [name, isoText(at)])),
  };
}
