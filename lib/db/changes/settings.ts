import isEqual from "fast-deep-equal";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { absentValues, pick } from "../core/shape";
import type { Sql } from "../core/sql";
import { LEDGER_SETTINGS, type LedgerSettings } from "../settings/fields";
import { readSettingRows } from "../settings/groups";
import { readLedgerSettings } from "../settings/preferences";
import type { Batch } from "./apply";
import type { SettingsStep } from "./steps";

type SettingName = keyof LedgerSettings;

/** When the owner last changed each of the ledger's settings. What first run chose has no time. */
export type SettingTimes = Partial<Record<string, Instant>>;

/** All of the settings table that travels with the ledger. */
export interface TimedSettings {
  settings: LedgerSettings;
  settingTimes: SettingTimes;
}

const timesIn = (rows: Record<string, unknown>): SettingTimes => rows.settingTimes ?? {};

export async function readTimedSettings(sql: Sql): Promise<TimedSettings> {
  return { settings: await readLedgerSettings(sql), settingTimes: timesIn(await readSettingRows(sql)) };
}

async function stampChanges({ sql, steps }: Batch, changes: Record<string, unknown>): Promise<SettingTimes> {
  const stored: Record<string, unknown> = {
    ...absentValues(LEDGER_SETTINGS),
    ...(await readSettingRows(sql)),
  };
  const names = Object.keys(changes).filter(
    (name) => name in LEDGER_SETTINGS && name in stored && !isEqual(stored[name], changes[name]),
  );
  const earlierTimes = timesIn(stored);
  steps.push({ deed: "set", earlier: pick(stored, names), earlierTimes, became: pick(changes, names) });
  const times = { ...earlierTimes };
  for (const name of names) times[name] = Math.max(Date.now(), (times[name] ?? 0) + 1);
  return times;
}

/** A change to the ledger's own settings is stamped with the time, unless `settingTimes` comes with it. */
export async function putSettings(batch: Batch, changes: Record<string, unknown>): Promise<void> {
  const travels = Object.keys(changes).some((name) => name in LEDGER_SETTINGS);
  const rows = travels ? { settingTimes: await stampChanges(batch, changes), ...changes } : changes;
  for (const [name, value] of Object.entries(rows)) {
    await batch.sql.run("INSERT OR REPLACE INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
    batch.touched.add("settings");
  }
}

export async function undoSettings(
  batch: Batch,
  { earlier, earlierTimes, became }: SettingsStep,
): Promise<void> {
  const names = Object.keys(became);
  const { settings, settingTimes } = await readTimedSettings(batch.sql);
  if (!isEqual(pick(settings, names), became)) throw new Refusal("rules.changedSince");
  await putSettings(batch, { ...earlier, settingTimes: { ...settingTimes, ...pick(earlierTimes, names) } });
}

/** The settings in which `one` has the later word. With no time to go by, something beats nothing. */
export function laterSettings(one: TimedSettings, other: TimedSettings): SettingName[] {
  const blank: Partial<LedgerSettings> = absentValues(LEDGER_SETTINGS);
  return (Object.keys(LEDGER_SETTINGS) as SettingName[]).filter((name) => {
    const lead = (one.settingTimes[name] ?? 0) - (other.settingTimes[name] ?? 0);
    if (lead !== 0) return lead > 0;
    return isEqual(other.settings[name], blank[name]) && !isEqual(one.settings[name], blank[name]);
  });
}
