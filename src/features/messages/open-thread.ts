import {
  keepStandIn,
  standInFor,
  type Correspondent,
} from '../../services/messages';
import { openScreen } from '../../services/navigation';
import { session } from '../../services/session';

/** Opens at once and with no signal, whether or not the thread has been started. */
export function openThreadWith(
  correspondent: Correspondent,
  open: typeof openScreen = openScreen,
): void {
  const { me } = session.getState();
  if (me) {
    const standIn = standInFor(correspondent, me);
    keepStandIn(standIn);
    open('Thread', { threadId: standIn.id });
  }
}

/** A client's thread with every manager. */
export function openCompanyThread(): void {
  openThreadWith('company');
}
