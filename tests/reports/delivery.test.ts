import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { downloads } from "@/lib/device/downloads";
import { savePdf, sharePdf } from "@/lib/device/pdf";
import { PRINT_TIMEOUT_MS, printToCache } from "@/lib/device/print";
import { pretendPhone, printPlainly } from "./printer";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const HOUR = 3_600_000;
const report = (html = "page") => ({ html, fileName: "Statement রবি 2027-01-06" });

beforeEach(() => {
  pretendPhone();
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  for (const left of Paths.cache.list()) left.delete();
});
afterEach(() => jest.useRealTimers());

test("Share prints A4 and offers the file under its name", async () => {
  expect(await sharePdf(report())).toBe("asked");
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, await new File(uri).text(), mimeType]).toEqual([
    "Statement রবি 2027-01-06.pdf",
    "page",
    "application/pdf",
  ]);
  expect(downloads.save).not.toHaveBeenCalled();
});

test("Save goes to Downloads, and so does Share when no app takes a PDF", async () => {
  expect(await savePdf(report("saved"))).toBe("downloads");
  downloads.hasShareTarget.mockResolvedValue(false);
  expect(await sharePdf(report("shared"))).toBe("downloads");
  expect(downloads.save.mock.calls.map(([uri]) => new File(uri).textSync())).toEqual(["saved", "shared"]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("before Android 10 the owner picks a folder, and may pick none", async () => {
  downloads.save.mockResolvedValue(false);
  const picker = jest.spyOn(Directory, "pickDirectoryAsync");
  picker.mockRejectedValueOnce(new Error("The file picker was cancelled by the user"));
  expect(await savePdf(report())).toBe("asked");
  picker.mockResolvedValueOnce(Paths.document);
  expect(await savePdf(report())).toBe("folder");
  expect(Paths.document.list().map((file) => file.textSync())).toEqual(["page"]);
});

test("a shared file outlives the next of its name, and is cleared after a day", async () => {
  const first = await printToCache(report("first"));
  jest.advanceTimersByTime(23 * HOUR);
  const second = await printToCache(report("second"));
  expect(first.textSync()).toBe("first");
  jest.advanceTimersByTime(2 * HOUR);
  await printToCache(report());
  expect([first.exists, second.exists]).toEqual([false, true]);
});

test("a print that hangs is given up, its file is cleared, and only then does the next start", async () => {
  let leftover;
  printToFileAsync.mockImplementationOnce(async (options) => {
    leftover = new File((await printPlainly(options)).uri);
    return new Promise(() => undefined);
  });
  const hung = printToCache(report()).catch((failure) => failure);
  const next = printToCache(report("next"));
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);
  expect([printToFileAsync.mock.calls.length, leftover.exists]).toEqual([1, true]);
  await jest.advanceTimersByTimeAsync(1);
  expect(await hung).toMatchObject({ key: "reports.printTimedOut" });
  expect([(await next).textSync(), leftover.exists]).toEqual(["next", false]);
});

test("a bundled font becomes a data address", async () => {
  const font = new File(Paths.cache, "font.ttf");
  font.write(Uint8Array.of(0, 1, 254, 255));
  jest.doMock("expo-asset", () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: font.uri, type: "ttf" }) }) },
  }));
  const { fontDataUri } = jest.requireActual("@/lib/device/font-data");
  expect(await fontDataUri(1)).toBe("data:font/ttf;base64,AAH+/w==");
});
