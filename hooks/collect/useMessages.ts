import { useState } from "react";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import { refreshNearScreens, type Reading } from "@/hooks/query/client";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { useStack } from "@/hooks/shell/routes";
import { apply, putRecords, type Change } from "@/lib/db/changes";
import { read, type Sql } from "@/lib/db/core";
import { PARTY_KEEPER, readDues, type PartyFields } from "@/lib/db/parties";
import { chasing, openRun, type ReminderRun } from "@/lib/db/settings";
import { openChat, type Channel } from "@/lib/device/messaging";
import { needsReminding, type Age } from "@/lib/ledger/dues";
import type { LocalDay } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { changeSettings, useSettings } from "@/store/settings";
import { offerToShare, readMessage, type Message } from "./message";

export interface MessageStep {
  /** Absent once a run has nobody left. */
  message?: Message;
  run?: ReminderRun;
  /** In a run, counting this one. */
  left: number;
}

export interface Messages extends Omit<Saving, "run"> {
  step: Answer<MessageStep>;
  number: string | undefined;
  setNumber(number: string): void;
  /** With no channel, it goes to the share sheet. */
  send(channel?: Channel): void;
  skip(): void;
  changeParty(changes: Partial<PartyFields>): void;
}

async function readRunStep(sql: Sql, today: LocalDay): Promise<MessageStep> {
  const run = await openRun(sql, today);
  if (!run) return { left: 0 };
  const skipped = new Set(run.skipped);
  const waiting = (await readDues(sql, "customer", today)).filter(
    (due) =>
      needsReminding(due, today) && !skipped.has(due.id) && (run.age === null || due.ages[run.age] > 0),
  );
  return { run, left: waiting.length, message: waiting[0] && (await readMessage(sql, waiting[0].id)) };
}

/** Goes on with today's run if that has anyone left, and otherwise begins one. */
export function startRun(today: LocalDay, age: Age | null): Promise<void> {
  return apply(async (batch) => {
    const { run, left } = await readRunStep(batch.sql, today);
    if (left === 0 || run?.age !== age)
      await chasing.put(batch, { reminderRun: { day: today, age, reminded: 0, skipped: [] } });
  });
}

export function runReading(today: LocalDay): Reading<MessageStep> {
  return {
    key: ["reminder run", today],
    tables: ["parties", "settings"],
    load: () => read((sql) => readRunStep(sql, today)),
  };
}

/** One party's message or, with no party, the run's. */
export function useMessages(partyId: string | undefined): Messages {
  const navigation = useStack();
  const { today } = useCalendar();
  const ofRun = runReading(today);
  const step = useReading<MessageStep>(
    partyId === undefined
      ? ofRun
      : {
          ...ofRun,
          key: ["message", partyId, today],
          load: async () => ({ left: 1, message: await read((sql) => readMessage(sql, partyId)) }),
        },
  );
  const { run: attempt, ...saving } = useSaving();
  const [picked, setNumber] = useState<string>();
  const { message, run } = step.data ?? {};
  const number = message?.numbers.find((each) => each === picked) ?? message?.numbers[0];

  async function send({ party, text, isReminder }: Message, channel?: Channel): Promise<void> {
    if (channel && number) await openChat(channel, number, text);
    else if (!(await offerToShare(text))) return;
    await apply(async (batch) => {
      if (isReminder) await putRecords(batch, PARTY_KEEPER, [{ id: party.id, remindedAt: Date.now() }]);
      if (run) await chasing.put(batch, { reminderRun: { ...run, reminded: run.reminded + 1 } });
    });
    if (channel && channel !== useSettings.getState().channel) await changeSettings({ channel });
    await refreshNearScreens();
    if (!run) navigation.goBack();
  }

  // Until the next message is on screen, another tap does nothing.
  const change = (job: Change): void => attempt(() => apply(job).then(refreshNearScreens));

  return {
    ...saving,
    step,
    number,
    setNumber,
    send: (channel) => message && attempt(() => send(message, channel)),
    skip: () =>
      message &&
      run &&
      change((batch) =>
        chasing.put(batch, { reminderRun: { ...run, skipped: [...run.skipped, message.party.id] } }),
      ),
    changeParty: (changes) =>
      message && change((batch) => putRecords(batch, PARTY_KEEPER, [{ ...changes, id: message.party.id }])),
  };
}
