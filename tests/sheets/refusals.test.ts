import { CFB } from "@e965/xlsx";
import { unzipSync, zipSync } from "fflate";
import { randomBytes } from "node:crypto";
import { openFile } from "@/lib/sheets/engine";
import { MAX_FILE_MEGABYTES, MAX_SHEET_ROWS } from "@/lib/sheets/limits";
import { fileOf, planOf, workbookOf } from "./support";

const SHEETS = {
  Sheet1: [
    ["Customer", "Balance"],
    ["Ravi", 987654],
  ],
};
const sound = workbookOf(SHEETS);

/** The container in which Excel keeps a workbook that has a password. */
function locked() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "/EncryptionInfo", Buffer.from("\x04\0\x04\0@\0\0\0<encryption/>"));
  CFB.utils.cfb_add(container, "/EncryptedPackage", Buffer.alloc(5000, 7));
  return CFB.write(container, { type: "array" });
}

function withAlteredAmount() {
  const stored = Buffer.from(zipSync(unzipSync(new Uint8Array(sound)), { level: 0 }));
  stored.write("1", stored.indexOf("987654"));
  return stored;
}

function declaringSize(bytes) {
  const zip = Buffer.from(zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(randomBytes(bytes / 900)) }));
  zip.writeUInt32LE(bytes, zip.indexOf("PK\x01\x02") + 24);
  return zip;
}

test.each([
  ["a PDF", "%PDF-1.7\n1 0 obj", "pdf"],
  ["a photograph", Buffer.from("ffd8ffe000104a464946", "hex"), "picture"],
  ["a saved copy", '{"schemaVersion":1,"parties":[]}', "copy"],
  ["a letter", zipSync({ "word/document.xml": new Uint8Array(9) }), "notSheet"],
  ["a program", Buffer.from("7f454c4602010100000003", "hex"), "notSheet"],
  ["a locked workbook", locked(), "locked"],
  ["half a workbook", sound.subarray(0, sound.length / 2), "damaged"],
  ["half an old workbook", workbookOf(SHEETS, "xls").subarray(0, 1200), "damaged"],
  ["a workbook with one byte changed", withAlteredAmount(), "damaged"],
  ["an unclosed quote", 'Name,Due\n"Ravi,5\nSunita,6', "strayQuote"],
  ["an empty file", " \n,,\n", "empty"],
  ["a workbook that unpacks to a gigabyte", declaringSize(1e9), "tooLargeUnpacked"],
  ["too many rows", `Name,Due\n${"a,1\n".repeat(MAX_SHEET_ROWS)}`, "tooManyRows"],
  ["too many columns", "a,".repeat(300), "tooWide"],
])("%s is refused by name", async (_, content, key) => {
  await expect(openFile(fileOf(content))).rejects.toMatchObject({ key: `sheets.refused.${key}` });
});

test("a file that is too large is refused unread", async () => {
  await expect(openFile({ name: "big.csv", size: MAX_FILE_MEGABYTES * 1e6 + 1 })).rejects.toMatchObject({
    key: "sheets.refused.tooLarge",
  });
});

test.each([
  [
    "a web page",
    "<html><body><table><tr><th>Customer</th><th>Balance</th></tr><tr><td>José</td><td>1,250.50</td></tr></table></body></html>",
  ],
  ["Windows text", Buffer.from("Customer\tBalance\r\nJosé\t£1250.50\r\n", "latin1")],
])("%s that is named .xls is read by what it holds", async (_, content) => {
  const { parties } = await planOf(content, {}, "list.xls");
  expect(parties.map(({ read, balance }) => [read.name, balance])).toEqual([["José", 125050]]);
});
