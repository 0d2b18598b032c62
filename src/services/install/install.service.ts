/** Putting the browser app on a home screen. A phone app is already there. */
export interface Installer {
  isInstalled(): boolean;
  /** Whether the browser offers its own dialog. Otherwise people use its menu. */
  canPrompt(): boolean;
  prompt(): Promise<void>;
  /** Call at start-up: the browser makes its offer once, early. */
  watch(): void;
}

export const installer: Installer = {
  isInstalled: () => true,
  canPrompt: () => false,
  prompt: async () => {},
  watch() {},
};
