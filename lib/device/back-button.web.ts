// The browser's history gets an entry for each step that the app could go back, and a move down it becomes the app's
// Back. Chromium skips a page's entries once it adds one without a fresh tap, so a step that the app does not take,
// such as out of an unsaved form, is returned by going forward and never by adding another.

export interface Steps {
  /** How many the app could go back. */
  count(): number;
  goBack(): void;
}

export interface BackButton {
  /** Call when the count may have changed. */
  follow(): void;
  stop(): void;
}

const entryNow = (): number => (history.state as { step?: number } | null)?.step ?? 0;

export function takeBackButton(steps: Steps): BackButton {
  let entry = entryNow();
  let movingByItself = false;

  function moveTo(step: number): void {
    movingByItself = true;
    history.go(step - entry);
  }

  function follow(): void {
    if (movingByItself) return;
    const count = steps.count();
    // Spare entries do no harm until the first screen, where Back should leave the app.
    if (count === 0 && entry > 0) moveTo(0);
    while (entry < count) history.pushState({ step: (entry += 1) }, "");
  }

  function onMove(): void {
    const from = entry;
    const byOwner = !movingByItself;
    entry = entryNow();
    if (byOwner && entry < from) {
      // So that `follow` adds nothing while the app moves.
      movingByItself = true;
      steps.goBack();
      if (steps.count() > entry) return moveTo(Math.min(steps.count(), from));
    }
    movingByItself = false;
    follow();
  }

  addEventListener("popstate", onMove);
  return { follow, stop: () => removeEventListener("popstate", onMove) };
}
