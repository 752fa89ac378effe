/**
 * In a browser the stack hides the screens further back with `display: none`. A FlashList there
 * measures each cell as 0 high, so it draws and decrypts its whole list. They are made invisible.
 */
export function keepScreensMeasured(): () => void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`);
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
  return () => {
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter((other) => other !== sheet);
  };
}
