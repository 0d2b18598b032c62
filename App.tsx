import type { ReactElement } from 'react';
import { AppProviders } from './src/app/providers/AppProviders';
import { SessionSwitch } from './src/app/SessionSwitch';
import { startApp } from './src/app/start-app';

startApp();

export function App(): ReactElement {
  return (
    <AppProviders>
      <SessionSwitch />
    </AppProviders>
  );
}
