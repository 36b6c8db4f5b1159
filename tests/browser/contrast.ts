import { expect, type Shop } from "./shop";

function luminance(color: string) {
  const [red, green, blue] = color.match(/[\d.]+/g).map((channel) => {
    const share = Number(channel) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Chooses each tab in turn; every tab's label must stand on a dark ground at a contrast of 4.5. */
export async function expectLegibleInDark(shop: Shop, tabs: string[]) {
  for (const chosen of tabs) {
    await shop.tap(chosen);
    await expect(shop.find(chosen)).toHaveAttribute("aria-selected", "true");
    for (const tab of tabs) {
      const { ink, ground } = await shop.find(tab).evaluate((element) => {
        let behind = element;
        while (getComputedStyle(behind).backgroundColor === "rgba(0, 0, 0, 0)") behind = behind.parentElement;
        return {
          ink: getComputedStyle(element.lastElementChild).color,
          ground: getComputedStyle(behind).backgroundColor,
        };
      });
      expect(luminance(ground)).toBeLessThan(0.05);
      expect((luminance(ink) + 0.05) / (luminance(ground) + 0.05)).toBeGreaterThan(4.5);
    }
  }
}
