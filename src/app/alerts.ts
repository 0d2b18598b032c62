import { reportCrash } from '../services/crash';
import { isShowing, navigationRef, openPath } from '../services/navigation';
import { pushService } from '../services/push';
import { realtime } from '../services/realtime';
import { session } from '../services/session';
import { dismissToast, toast } from '../shared/components/ui';

/** Carries an alert from the socket to the person, and a tap on it to its screen. */
export function startAlerts(): void {
  realtime.subscribe('alert', ({ alert: { kind, ...alert } }) => {
    pushService
      .show({ ...alert, kind: kind === 'messages' ? 'message' : 'shift' })
      .catch(reportCrash);
  });

  let bannerPath: string | undefined;
  pushService.onMessage(({ title, body, path, kind }) => {
    const isAlreadyInView = kind === 'message' && isShowing(path);
    if (!isAlreadyInView) {
      bannerPath = path;
      toast(title, {
        detail: body,
        tone: 'blue',
        icon: kind === 'message' ? 'message-text-outline' : 'bell-outline',
        onPress: () => openPath(path),
      });
    }
  });

  // Reached another way, as from the list, the screen no longer needs its banner.
  navigationRef.addListener('state', () => {
    if (bannerPath && isShowing(bannerPath)) {
      dismissToast();
    }
    bannerPath = undefined;
  });

  pushService.onOpen(openPath);

  session.onSignOut(() => {
    pushService.clear().catch(reportCrash);
  });
}
