export interface ScreenStack {
  canGoBack: () => boolean;
  goBack: () => void;
}

/** A phone's own back gesture reaches the navigator without help. */
export function useBrowserBack(_stack: ScreenStack): void {}
