/** Only a browser has a page around the app. */
export function usePageStyles(): void {}
