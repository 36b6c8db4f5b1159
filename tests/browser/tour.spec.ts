import { NOW } from "./books";
import { expect, test } from "./shop";
import { enlargedText, tour } from "./tour";

/** Runs in the page. Lists the controls that are too small, and the text that is cut off. */
function layoutFaults() {
  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const named = (element) => element.getAttribute("aria-label") ?? element.textContent;
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const small = visible("input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]").filter(
    (control) => {
      const { width, height } = control.getBoundingClientRect();
      // A chart's bars share one row, and each of their ranges can also be reached by the arrows.
      return height < 47.5 || (width < 47.5 && control.dataset.testid !== "chart-bar");
    },
  );
  const cut = visible("[dir=auto]:not(input, textarea, [aria-hidden])").filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    const outside = (left < -0.5 || right > innerWidth + 0.5) && !scrollsSideways(text);
    return (
      outside ||
      (text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== "ellipsis")
    );
  });
  return [
    ...small.map((control) => `too small: ${named(control)}`),
    ...cut.map((text) => `cut off: ${named(text)}`),
  ];
}

async function accessibilityFaults(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: "iframe" }, { runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, "").slice(0, 200)}`),
  );
}

for (const [language, colorScheme, width, doubled] of [
  ["en", "light", 360, false],
  ["bn", "dark", 320, false],
  ["hi", "light", 412, true],
  ["en", "dark", 320, true],
]) {
  const look = `${language}-${colorScheme}-${width}${doubled ? "-200" : ""}`;
  test(`every screen is legible, labelled, whole and asks nothing of the network: ${look}`, async ({
    shop,
    page,
    baseURL,
  }) => {
    test.slow();
    const outside = [];
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => (outside.push(route.request().url()), route.abort()),
    );
    await page.setViewportSize({ width, height: 740 });
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await page.clock.setSystemTime(NOW);
    await page.goto("/");
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
    if (doubled) await page.addStyleTag({ content: enlargedText(2) });

    await tour(shop, language, async (name) => {
      await page.evaluate(() => document.fonts.ready);
      // Polled, because a dialog or a toast that is still fading in has no contrast yet.
      await expect
        .configure({ soft: true })
        .poll(() => accessibilityFaults(page), { message: name, timeout: 5000 })
        .toEqual([]);
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}/${name}.png` });
    });
    expect(outside).toEqual([]);
  });
}
