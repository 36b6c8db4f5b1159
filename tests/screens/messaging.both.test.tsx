import { screen } from "@testing-library/react-native";
import { Linking, Platform, Share } from "react-native";
import { find, launch, tap, visit } from "../support/app";
import { account, addParty, emptyLedger } from "../support/ledger";

/** The number and the text that each app takes from its link. Android's SMS app decodes it twice. */
const APPS = {
  "whatsapp:": (link) => ["phone", "text"].map((name) => new URL(link).searchParams.get(name)),
  "sms:"(link) {
    if (Platform.OS === "ios") return link.slice(4).split("&body=").map(decodeURIComponent);
    const [, number, body] = /^sms:(.*?)\?body=([^&]*)/.exec(decodeURIComponent(link));
    return [number, decodeURIComponent(body.replaceAll("+", " "))];
  },
};

let installed, chats, partyId;
const previewed = () => find("message-preview").children.join("");
const wasReminded = async () => (await account(partyId)).remindedAt !== null;

beforeEach(async () => {
  installed = Object.keys(APPS);
  chats = [];
  // Both platforms reject a link that no app takes, and quote it.
  Linking.openURL.mockImplementation(async (link) => {
    const app = installed.find((scheme) => link.startsWith(scheme));
    if (!app) throw new Error(`Unable to open URL: ${link}`);
    chats.push(APPS[app](link));
  });
  await emptyLedger();
  partyId = await addParty({ name: "রবি & Sons 100% A+ #1?", phone: "98765 43210", openingBalance: 50_000 });
  await launch();
  await visit("Message", { partyId });
});

test.each([
  ["whatsapp", "919876543210"],
  ["sms", "+919876543210"],
])("%s gets the number and the whole message", async (channel, number) => {
  const text = previewed();
  expect(text).toMatch(/রবি & Sons 100% A\+ #1\?[^]*₹500/);
  await tap(`remind-${channel}`);
  expect(chats.map((chat) => chat.map((part) => part.normalize("NFKC")))).toEqual([
    [number, text.normalize("NFKC")],
  ]);
  expect(await wasReminded()).toBe(true);
});

test("without WhatsApp the owner is told, and SMS still works", async () => {
  installed = ["sms:"];
  await tap("remind-whatsapp");
  expect(find("error")).toHaveTextContent(/^WhatsApp could not be opened.*use SMS\.$/);
  expect(await wasReminded()).toBe(false);
  await tap("remind-sms");
  expect([chats.length, await wasReminded()]).toEqual([1, true]);
});

test("a share sheet that says it was closed unused reminds nobody", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await tap("remind-share");
  expect(await wasReminded()).toBe(false);
  share.mockResolvedValue({ action: Share.sharedAction });
  await tap("remind-share");
  expect([await wasReminded(), screen.queryByTestId("message-preview")]).toEqual([true, null]);
});
