import { useEffect } from 'react';
import { startMessaging, usePendingNotices } from '../../../services/messages';
import { useCrewThreadsAtHand } from '../hooks/useCrewThreadsAtHand';

export function MessagesBackground(): null {
  useEffect(startMessaging, []);
  // Keeps them on the device, for a clock-in with no signal.
  usePendingNotices();
  useCrewThreadsAtHand();
  return null;
}
