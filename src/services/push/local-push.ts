import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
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

/** Looks again whenever the app returns, since Settings may have changed it. */
export function usePushPermission(): PushPermissionState {
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    const look = (): Promise<void> =>
      pushService.permission().then(setPermission);
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => subscription.remove();
  }, []);

  const request = useCallback(
    async () => setPermission(await pushService.register()),
    [],
  );
  return { permission, request };
}
