import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createObservable } from '../data-layer/primitives/observable';
import { notifier } from './notifier';
import { createPushService } from './push.service';
import type { PushPermission } from './push.types';

export const pushService = createPushService(
  notifier,
  () => AppState.currentState !== 'background',
);

interface PushPermissionState {
  permission: PushPermission | undefined;
  request(): Promise<void>;
}

/** Shared, so that allowing alerts on one screen also schedules the reminders. */
const known = createObservable<PushPermission | undefined>(undefined);

async function look(): Promise<void> {
  known.set(await pushService.permission());
}

async function request(): Promise<void> {
  known.set(await pushService.register());
}

/** Looks again whenever the app returns, since Settings may have changed it. */
export function usePushPermission(): PushPermissionState {
  useEffect(() => {
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => subscription.remove();
  }, []);
  return {
    permission: useSyncExternalStore(known.subscribe, known.get),
    request,
  };
}
