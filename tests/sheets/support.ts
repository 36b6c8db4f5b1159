import { utils, write } from "@e965/xlsx";
import { read } from "@/lib/db/core";
import { entriesAfter, readBookParties } from "@/lib/db/imports";
import { ALL_TIME } from "@/lib/ledger/periods";
import { commitImport, openFile, planImport, readBook } from "@/lib/sheets/engine";

export function fileOf(content, name = "export.csv") {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, chunks: [bytes] };
}

/** `sheets` maps each name to its rows. */
export function workbookOf(sheets, bookType = "xlsx") {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return Buffer.from(write(book, { type: "array", bookType, compression: true }));
}

/** A real date cell, from "2026-04-03" or "2026-04-03T15:48". */
export const dateCell = (iso) => ({ t: "n", v: Date.parse(`${iso}Z`) / 86_400_000 + 25_569, z: "d-mmm-yy" });

export async function planOf(content, choices = {}, name = undefined) {
  return planImport(await openFile(fileOf(content, name)), choices, await readBook("₹"));
}

/** Answers each question by its topic, or else with the likeliest answer. */
export async function answered(content, answers = {}, name = undefined) {
  const choices = { ...answers };
  const asked = [];
  for (const topic of Object.keys(answers)) if (!topic.includes(":")) delete choices[topic];
  for (;;) {
    const plan = await planOf(content, choices, name);
    const guess = plan.guesses.find(
      ({ open, topic, key }) => open || (topic in answers && !(key in choices)),
    );
    if (!guess) return { plan, asked };
    if (guess.open) asked.push(guess.topic);
    choices[guess.key] = answers[guess.topic] ?? guess.options[0].value;
  }
}

export async function bringIn(content, answers = {}, name = undefined) {
  const { plan, asked } = await answered(content, answers, name);
  return { plan, asked, batch: await commitImport(plan) };
}

export const storedParties = () => read(readBookParties);
export const storedEntries = () => read((sql) => entriesAfter(sql, ALL_TIME, { limit: 1e6 }));

/** In whole units. A supplier's name ends in " (s)". */
export async function balances() {
  return (await storedParties()).map(
    ({ name, type, balance }) => `${name}${type === "supplier" ? " (s)" : ""} ${balance / 100}`,
  );
}
