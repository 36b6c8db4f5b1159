import { fireEvent, screen } from "@testing-library/react-native";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { downloads } from "@/lib/device/downloads";
import { balances, storedParties } from "../sheets/support";
import { find, launch, settle, tap, type } from "../support/app";
import { addEntry, addParty, emptyLedger } from "../support/ledger";
import { phone } from "../support/phone-files";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-sharing", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-document-picker", () => ({
  async getDocumentAsync() {
    const { assets } = await jest.requireActual("../support/phone-files").getDocumentAsync();
    return { assets: assets?.map((asset) => ({ ...asset, name: "export.csv" })) };
  },
}));
jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  ContactsSortOrder: {},
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  Object.assign(phone, { files: new Map(), picked: undefined, folder: undefined, shared: [] });
  return emptyLedger();
});

async function tapAndAwait(target, testID) {
  await tap(target);
  await screen.findAllByTestId(testID, {}, { timeout: 30_000 });
  await settle();
}

test("from the empty Dashboard: a file, its questions, its preview, and undo from Settings", async () => {
  await launch();
  phone.picked =
    "Date,Name,Gave,Got\n03/04/2026,Ravi,500,\n05/04/2026,Ravi,,200\n06/04/2026,Ravi,lots,\nTotal,,500,200";
  await tapAndAwait("move-in", "import-answer");
  expect(find("import-question")).toHaveTextContent("Which date is 03/04/2026?");
  expect(screen.queryByTestId("confirm")).toBeNull();
  await tapAndAwait(screen.getByText("3 April 2026"), "import-answer");
  await tapAndAwait(screen.getByText("Customers"), "confirm");
  expect(find("import-counts")).toHaveTextContent("1 party, 2 entries");
  expect(find("import-check")).toHaveTextContent(/total agrees/);
  expect(find("import-faults")).toHaveTextContent(/Row 4: Its amount is not a number/);
  await tapAndAwait("confirm", "undo");
  expect(find("total-get")).toHaveTextContent("₹300");

  await tapAndAwait("settings", "undo-import");
  await tap("undo-import");
  await tap("confirm");
  expect(await balances()).toEqual([]);
  expect(screen.queryByTestId("undo-import")).toBeNull();
});

test("a PDF is refused in Settings", async () => {
  await launch();
  await tap("settings");
  phone.picked = "%PDF-1.4";
  await tapAndAwait("import-sheet", "error");
  expect(find("error")).toHaveTextContent(/This is a PDF/);
});

test("a pasted ledger takes a typed name, and its text outlives the preview", async () => {
  await launch();
  await tap("move-in-paste");
  const rows = "Date\tGave\tGot\n2026-04-03\t\t900";
  await type("import-text", rows);
  await tapAndAwait("import-next", "import-edit");
  await tap("import-edit");
  expect(find("import-text")).toHaveProp("value", rows);
  await tapAndAwait("import-next", "import-name");
  await type("import-name", " Bharat ");
  await tapAndAwait("import-use-name", "import-answer");
  await tapAndAwait(screen.getByText("Suppliers"), "confirm");
  fireEvent.press(find("confirm"));
  await tapAndAwait("confirm", "undo");
  expect(await balances()).toEqual(["Bharat (s) 900"]);
  expect(find("party-row")).toHaveTextContent(/Bharat/);
});

test("several contacts are added at once, after a refusal of the permission", async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    { id: "1", fullName: "Ravi", phones: [{ number: "+91 98765 43210" }] },
    { id: "2", fullName: "Mother", phones: [] },
    { id: "3", fullName: "Supplier", phones: [] },
    { id: "4", fullName: null, phones: [{ number: "100" }] },
  ]);
  await launch();
  await tapAndAwait("move-in-contacts", "error");
  await tapAndAwait(screen.getByText("Try again"), "contact-row");
  await tap(screen.getByText("Ravi"));
  await tap(screen.getByText("Supplier"));
  await tapAndAwait("import-next", "import-answer");
  await tapAndAwait(screen.getByText("Customers"), "confirm");
  await tapAndAwait("confirm", "undo");
  expect(await storedParties()).toMatchObject([
    { name: "Ravi", phone: "+91 98765 43210" },
    { name: "Supplier", phone: null },
  ]);
});

test("the book and a report go to the share sheet, or to a folder if no app takes them", async () => {
  await addEntry({ partyId: await addParty() });
  downloads.hasShareTarget.mockResolvedValue(true);
  await launch();
  await tap("tab-reports");
  await tapAndAwait(screen.getByText("Generate"), "report-workbook");
  await tap("report-workbook");
  await settle();
  expect(phone.shared).toEqual([expect.stringMatching(/^PK/)]);

  downloads.hasShareTarget.mockResolvedValue(false);
  phone.folder = "content://folder";
  await tap("back");
  await tap("settings");
  await tapAndAwait("export-sheet", "toast");
  expect([...phone.files.keys()]).toContainEqual(
    expect.stringMatching(/^content:..folder.Ledger [\d-]+\.xlsx$/),
  );
});
