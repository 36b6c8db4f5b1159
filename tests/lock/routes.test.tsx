import { act, screen } from "@testing-library/react-native";
import { lockNow } from "@/store/lock";
import { settle, stack, tap, visit } from "../support/app";
import { everyScreen, expectEveryRouteIn } from "../support/screens";
import { enter, isLocked, launchWithLock, rendered, restart } from "./support";

const OF_THE_LEDGER = /Ravi|Mustard|Rent|7,?531/;
const AT_THE_COUNTER = ["Dashboard", "PartyLedger", "PartyPicker"];

async function walk(stops, look) {
  for (const [route, testID, params] of stops) {
    await visit(route, params);
    await look(params?.screen ?? route, testID);
    act(() => route === "Tabs" || stack().popToTop());
    await settle();
  }
  expectEveryRouteIn(stops);
}

test("while locked, no route renders anything of the ledger", async () => {
  const stops = await everyScreen();
  await launchWithLock();
  await restart();
  await walk(stops, (name) => {
    expect([name, isLocked(), rendered("value", "source")]).toEqual([
      name,
      true,
      expect.not.stringMatching(OF_THE_LEDGER),
    ]);
  });
});

test("a screen that is open when the lock falls is gone until the PIN, and the eye masks it", async () => {
  const stops = await everyScreen();
  await launchWithLock();
  await tap("privacy");
  await walk(stops, async (name, testID) => {
    await screen.findAllByTestId(testID, {}, { timeout: 30_000 });
    const typedOrSent = ["EntryForm", "DrawerForm", "Message", "ReportPreview"].includes(name);
    expect([name, /7,531/.test(rendered("source"))]).toEqual([name, typedOrSent]);

    act(lockNow);
    expect([name, rendered("value", "source")]).toEqual([name, expect.not.stringMatching(OF_THE_LEDGER)]);
    await enter("2468");
    await screen.findAllByTestId(testID, {}, { timeout: 30_000 });
  });
}, 300_000);

test("at the counter, every route but the parties' asks for the PIN", async () => {
  const stops = await everyScreen();
  await launchWithLock();
  await tap("leave-counter");
  await restart();
  await walk(stops, (name, testID) => {
    const isOpen = AT_THE_COUNTER.includes(name);
    const shows = (id) => screen.queryAllByTestId(id).length > 0;
    expect([name, shows("unlock")]).toEqual([name, !isOpen]);
    if (!["back", "lock-pin"].includes(testID)) expect([name, shows(testID)]).toEqual([name, isOpen]);
    expect(["total-get", "total-pay", "total-gave"].filter(shows)).toEqual([]);
  });
}, 300_000);
