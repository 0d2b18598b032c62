import type { Installer } from './install.service';

type InstallOffer = Event & { prompt(): Promise<unknown> };

let offer: InstallOffer | undefined;

export const installer: Installer = {
  isInstalled: () => matchMedia('(display-mode: standalone)').matches,
  canPrompt: () => offer !== undefined,
  async prompt() {
    const usableOnce = offer;
    offer = undefined;
    await usableOnce?.prompt();
  },
  watch() {
    window.addEventListener('beforeinstallprompt', event => {
      offer = event as InstallOffer;
    });
  },
};
