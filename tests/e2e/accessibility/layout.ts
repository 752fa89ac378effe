import type { Page } from "@playwright/test";

const TOUCH = 44;

/** Runs in the page, so it can use nothing from outside itself. */
function measure(touch: number): string[] {
  const faults: string[] = [];
  const controls =
    "button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link]";

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest("[inert]");
  const nameOf = (element: Element) =>
    (element.ariaLabel || element.textContent || element.outerHTML).slice(0, 60);

  function checkTarget(control: Element) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) >= touch) return;
    faults.push(`Small target (${Math.round(width)}×${Math.round(height)}): ${nameOf(control)}`);
  }

  function scrollsSideways(element: Element | null): boolean {
    if (!element) return false;
    return getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement);
  }

  function checkText(text: Text, box: HTMLElement) {
    const range = new Range();
    const isCut = box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 4;
    if (isCut && getComputedStyle(box).display !== "inline") {
      faults.push(`Cut short: ${text.data}`);
      return;
    }
    const { left, right } = box.getBoundingClientRect();
    const frame = box.parentElement?.closest(controls)?.getBoundingClientRect();
    const [from, to] = frame ? [frame.left, frame.right] : [0, innerWidth];
    const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(box);
    if (offScreen || (frame && (left < from - 1 || right > to + 1))) {
      faults.push(`Overflows: ${text.data}`);
    }
    for (const { index, 0: word } of text.data.matchAll(/\p{L}{2,}/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1) faults.push(`Broken word: ${word}`);
    }
  }

  for (const control of document.querySelectorAll(controls)) {
    if (isShown(control)) checkTarget(control);
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const box = texts.currentNode.parentElement;
    if (box && isShown(box)) checkText(texts.currentNode as Text, box);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push("The page scrolls sideways");
  return faults;
}

/** Targets too small for a thumb, and text that is cut short, broken mid-word or out of bounds. */
export const layoutFaults = (page: Page): Promise<string[]> => page.evaluate(measure, TOUCH);

/** Waits until nothing loads or moves, so that a sheet is not measured on its way in. */
export async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let changed = true;
    const watcher = new MutationObserver(() => (changed = true));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let round = 0; changed && round < 20; round++) {
      changed = false;
      for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
    }
    watcher.disconnect();
  });
}
