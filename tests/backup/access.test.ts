import * as fc from "fast-check";
import { credentialsFor, recordKey } from "@/lib/backup/credentials";
import { restoreForm, setupForm } from "@/lib/backup/forms";
import { DATABASE_URL } from "../support/firebase";

const check = (fields) => restoreForm.safeParse({ url: DATABASE_URL, pin: "123456", secret: "", ...fields });
const fault = (result) => result.error?.issues.map(({ message }) => message);

test("the key matches its test vector", async () => {
  expect(await recordKey("https://shop-default-rtdb.firebaseio.com", "123456")).toBe(
    "9855197af32fede593d8e4a4283a9a5ff69d9cc0638df7ad3e003d1ae83db1b5",
  );
});

test("the PIN's hash is salted at random, and is not the key", async () => {
  const [one, other] = await Promise.all([1, 2].map(() => credentialsFor(check({}).data)));
  expect(one.key).toBe(other.key);
  expect(one.pinHash).not.toBe(other.pinHash);
  expect(one.pinHash).not.toContain(one.key);
});

test("every spelling of an address comes to one origin", () => {
  const origin = fc.constantFrom(DATABASE_URL, "https://shop.asia-southeast1.firebasedatabase.app");
  const space = fc.constantFrom("", " ", "\n", "\u00a0");
  const tail = fc.constantFrom(
    "",
    "/",
    "/.json",
    "/backups/x.json?auth=1",
    "?ns=a",
    "#top",
    "/a.firebaseio.com",
  );
  const spelling = origin.chain((plain) =>
    fc.tuple(fc.constant(plain), space, fc.mixedCase(fc.constant(plain)), tail, space),
  );
  fc.assert(
    fc.property(spelling, ([plain, ...parts]) => {
      expect(check({ url: parts.join("") }).data.url).toBe(plain);
    }),
  );
});

test.each([
  ["", "https"],
  ["shop.firebaseio.com", "https"],
  ["http://shop.firebaseio.com", "https"],
  ["https://firebaseio.com", "provider"],
  ["https://shop.firebaseapp.com", "provider"],
  ["https://shopfirebaseio.com", "provider"],
  ["https://shop.firebaseio.com.example.test", "provider"],
  ["https://shop.firebaseio.com@example.test", "provider"],
  ["https://shop.firebaseio.com:8080", "provider"],
  ["https://example.test/shop.firebaseio.com", "provider"],
  ["https://example.test\\.firebaseio.com", "provider"],
  ["https://my shop.firebaseio.com", "provider"],
  ["https://console.firebase.google.com/project/shop/database/shop/data", "consolePage"],
])("the address %j is refused", (url, cause) => {
  expect(fault(check({ url }))).toEqual([`backup.rules.${cause}`]);
});

test.each(["", "12345", "123456789", "12345a", "123 456", "-123456"])("the PIN %j is refused", (pin) => {
  expect(fault(check({ pin }))).toEqual(["backup.rules.pin"]);
});

test("a PIN is the same in any digits, and must be typed twice alike", () => {
  const typed = (pin, pinAgain) => setupForm.safeParse({ url: DATABASE_URL, pin, pinAgain, secret: " s \n" });
  expect(typed("০১২৩৪৫", "०१२३४५").data).toMatchObject({ pin: "012345", secret: "s" });
  expect(fault(typed("123456", "123457"))).toEqual(["backup.rules.pinsDiffer"]);
});
