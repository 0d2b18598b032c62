import type { ComponentType } from 'react';
import type { LinkScreenProps } from '../auth';

export async function loadSetupScreen(): Promise<
  ComponentType<LinkScreenProps>
> {
  return (await import('./screens/SetupScreen')).SetupScreen;
}

export async function loadGateScreen(): Promise<ComponentType> {
  return (await import('./screens/GateScreen')).GateScreen;
}
