import { useLayoutEffect } from "react";

import { useLanguage } from "./i18n";
import { useTheme } from "./theme";

/**
 * The stack hides the screens further back with `display: none`. A FlashList there measures each
 * cell as 0 high, so it draws and decrypts its whole list. They are made invisible instead.
 */
const keepScreensMeasured = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/** Inside the control, where no card clips it, and in two colours, so that it shows on any photo. */
const focusRing = (ring: string, gap: string) => `
  :is(button, [tabindex="0"]):not(input, textarea):focus-visible { outline: none; }
  :is(button, [tabindex="0"]):not(input, textarea):focus-visible::after {
    content: "";
    position: absolute;
    inset: 0;
    z-index: 1;
    border: 2px solid ${ring};
    border-radius: inherit;
    box-shadow: inset 0 0 0 2px ${gap};
    pointer-events: none;
  }`;

/** Gives the page around the app its language and theme, and the keyboard a visible focus. */
export function usePageStyles(): void {
  const { colors, dark } = useTheme();
  const language = useLanguage();

  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useLayoutEffect(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      html { color-scheme: ${dark ? "dark" : "light"}; background: ${colors.page}; }
      ${keepScreensMeasured}
      ${focusRing(colors.link, colors.page)}`);
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
    return () => {
      document.adoptedStyleSheets = document.adoptedStyleSheets.filter((other) => other !== sheet);
    };
  }, [colors, dark]);
}
