import { dataLayer } from '../data-layer/data-layer';
import { createMessaging } from './create-messaging';

export const messaging = createMessaging(dataLayer);

export const {
  acknowledgeNotice,
  deleteMessage,
  editMessage,
  markRead,
  noteTyping,
  sendMessage,
} = messaging;

export const { keepStandIn, standIns: heldStandIns } = messaging.threads;

/** For when this module loads after the socket has opened. */
export function startMessaging(): void {
  if (dataLayer.realtime.isOpen()) {
    messaging.catchUp();
  }
}
