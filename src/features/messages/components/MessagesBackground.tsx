import { useEffect } from 'react';
import {
  startMessaging,
  useCrewsAtHand,
  usePendingNotices,
} from '../../../services/messages';

export function MessagesBackground(): null {
  useEffect(startMessaging, []);
  // Keeps them on the device, for a clock-in with no signal.
  usePendingNotices();
  useCrewsAtHand();
  return null;
}
