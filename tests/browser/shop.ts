import { test as base, expect, type Page } from "@playwright/test";

/** The app, driven as an owner would. */
export class Shop {
  constructor(readonly page: Page) {}

  /** Screens behind the one in front stay in the page, hidden. */
  find(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  async tap(...testIDs: string[]) {
    for (const testID of testIDs) await this.find(testID).click();
  }

  /** Fills each field, by its test id. */
  async fill(fields: Record<string, string>) {
    for (const [testID, text] of Object.entries(fields)) await this.find(testID).fill(text);
  }

  /** Two taps in the middle of a box, on whatever is there at each. */
  async doubleTap({ x, y, width, height }: Record<"x" | "y" | "width" | "height", number>) {
    await expect(this.page.getByTestId("tap-shield")).toHaveCount(0);
    await this.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });
  }

  async start({ language = "en", symbol = "₹" } = {}) {
    await this.page.goto("/");
    await this.tap(`language-${language}`, `currency-${symbol}`, "start");
    await expect(this.find("total-get")).toBeVisible();
  }

  async save() {
    await this.tap("save");
    await expect(this.find("save")).toBeHidden();
  }

  async addParty(name: string, { type = "customer", phone = "", opening = "" } = {}) {
    await this.tap("add-party", `party-type-${type}`);
    await this.find("party-name").fill(name);
    await this.find("party-phone").fill(phone);
    await this.find("party-opening").fill(opening);
    await this.save();
  }

  async openParty(name: string) {
    await this.find("party-row").filter({ hasText: name }).first().click();
    await expect(this.find("party-balance")).toBeVisible();
  }

  /** `button` is gave, got, cash-in or cash-out; `date` is as 2027-01-06 and `time` as 15:48. */
  async record(button: string, amount: string, { note = "", date = "", time = "", mode = "" } = {}) {
    await this.tap(button);
    if (mode) await this.tap(`mode-${mode}`);
    await this.find("amount").fill(amount);
    await this.find("note").fill(note);
    if (date) await this.find("entry-date").fill(date);
    if (time) await this.find("entry-time").fill(time);
    await this.save();
  }
}

/** Every test also fails on an uncaught error in the page. */
export const test = base.extend<{ shop: Shop }>({
  shop: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await provide(new Shop(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
