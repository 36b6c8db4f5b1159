import { expect } from "@playwright/test";
import * as fc from "fast-check";
import { startWith } from "./books";
import { test } from "./shop";

// The screens are driven at random, and every figure that they show is held against a paper book.

const SEED = Number(process.env.SEED ?? 20270106);
const STEPS = ["add", "add", "add", "edit", "move", "retype", "delete", "midnight", "restart"];
const rupees = (amount) => `₹${Math.abs(amount).toLocaleString("en-IN")}`;
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** An amount is what the owner is owed by it: Gave is positive, on either side. */
const firstBook = () => ({
  day: 0,
  parties: [
    { name: "Anil", type: "customer", owed: 700 },
    { name: "Bina", type: "customer", owed: -50 },
    { name: "Mill", type: "supplier", owed: -300 },
  ],
  entries: [],
});

const asBalance = ({ type }, owed) => (type === "customer" ? owed : -owed);
const entriesOf = (book, { name }) => book.entries.filter(({ party }) => party === name);
const balanceOf = (party, entries) => asBalance(party, party.owed + sum(entries.map(({ amount }) => amount)));

async function openLedger(shop, party) {
  await shop.tap("tab-dashboard");
  // A party that was just saved heads the list until a tab is tapped, and would move from under the next tap.
  const side = shop.find(`side-${party.type}`);
  if ((await side.getAttribute("aria-selected")) !== "true") await side.click();
  await shop.openParty(party.name);
}

async function expectFigures(shop, book, party) {
  await shop.tap("tab-cash-book", "period-all");
  const today = book.entries.filter(({ day }) => day === book.day);
  for (const [range, entries] of Object.entries({ range: book.entries, today })) {
    const amounts = entries.map(({ amount }) => amount);
    await expect(shop.find(`${range}-in`)).toHaveText(rupees(sum(amounts.filter((amount) => amount < 0))));
    await expect(shop.find(`${range}-out`)).toHaveText(rupees(sum(amounts.filter((amount) => amount > 0))));
  }

  await openLedger(shop, party);
  const own = entriesOf(book, party);
  const running = own.map((_, place) => balanceOf(party, own.slice(0, place + 1))).reverse();
  await expect(shop.find("party-balance")).toHaveText(rupees(balanceOf(party, own)));
  await expect(shop.find("entry-caption")).toHaveText(
    running.map((balance) =>
      balance === 0 ? "Settled" : `${rupees(balance)} ${balance > 0 ? "due" : "advance"}`,
    ),
  );

  await shop.tap("back");
  const balances = (side) =>
    book.parties.filter(({ type }) => type === side).map((each) => balanceOf(each, entriesOf(book, each)));
  await expect(shop.find("total-get")).toHaveText(rupees(sum(balances("customer").filter((due) => due > 0))));
  await expect(shop.find("total-pay")).toHaveText(rupees(sum(balances("supplier"))));
  await expect(shop.find("party-row").filter({ hasText: party.name })).toContainText(
    rupees(balanceOf(party, own)),
  );
}

for (const run of [0, 1]) {
  test(`through random days, every figure agrees with a paper book (seed ${SEED + run})`, async ({
    shop,
    page,
  }) => {
    test.slow();
    const seed = SEED + run;
    const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 500 });
    const steps = fc
      .sample(fc.shuffledSubarray(STEPS, { minLength: STEPS.length }), { seed, numRuns: 2 })
      .flat();
    const pick = (choices) => choices[draws.pop() % choices.length];
    const anyAmount = () => pick([1, -1]) * pick([50, 300, 700, 1250]);
    let book = firstBook();
    await startWith(shop, {
      parties: book.parties.map(({ owed, ...party }) => ({ ...party, opening: asBalance(party, owed) })),
    });

    async function finishWith(button) {
      if (pick([true, false])) await shop.doubleTap(await shop.find(button).boundingBox());
      else await shop.tap(button);
      await expect(shop.find(button)).toBeHidden();
    }
    async function openEntry() {
      const entry = pick(book.entries.slice(-4));
      await shop.tap("tab-cash-book", "period-all");
      await shop.find("entry-row").filter({ hasText: entry.note }).click();
      return entry;
    }
    const actions = {
      async add(party, number) {
        const entry = { party: party.name, amount: anyAmount(), day: book.day, note: `bill ${number}.` };
        await openLedger(shop, party);
        await shop.tap(entry.amount > 0 ? "gave" : "got");
        await shop.fill({ amount: String(Math.abs(entry.amount)), note: entry.note });
        await finishWith("save");
        await shop.tap("back");
        book.entries.push(entry);
      },
      async edit() {
        const entry = await openEntry();
        entry.amount = anyAmount() + Math.sign(entry.amount) * 7 + (entry.amount % 50);
        await shop.tap(entry.amount > 0 ? "direction-out" : "direction-in");
        await shop.fill({ amount: String(Math.abs(entry.amount)) });
        await finishWith("save");
      },
      async move(party) {
        const entry = await openEntry();
        entry.party = entry.party === party.name ? null : party.name;
        await shop.tap(entry.party ? "entry-party" : "entry-party-clear");
        if (entry.party) await shop.find("party-choice").filter({ hasText: party.name }).click();
        await finishWith("save");
      },
      async delete() {
        const entry = await openEntry();
        await finishWith("delete");
        book.entries = book.entries.filter((each) => each !== entry);
      },
      async retype(party) {
        await openLedger(shop, party);
        party.type = party.type === "customer" ? "supplier" : "customer";
        await shop.tap("edit-party", `party-type-${party.type}`, "save");
        await finishWith("confirm");
        await expect(shop.find("party-balance")).toBeVisible();
        await shop.tap("back");
      },
      async midnight() {
        await page.clock.fastForward("24:00:00");
        book.day += 1;
      },
      restart: () => page.reload(),
    };

    for (const [number, wanted] of steps.entries()) {
      const step = book.entries.length === 0 ? "add" : wanted;
      await test.step(`${number}: ${step}`, async () => {
        const [before, place] = [structuredClone(book), pick([0, 1, 2])];
        await actions[step](book.parties[place], number);
        if (["add", "edit", "move", "delete"].includes(step) && pick([true, false, false])) {
          await shop.tap("undo");
          book = before;
        }
        await expectFigures(shop, book, book.parties[place]);
      });
    }
  });
}
