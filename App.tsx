import type { ReactElement } from 'react';
import { RootProviders } from './src/app/providers/RootProviders';
import { SessionSwitch } from './src/app/SessionSwitch';
import { startApp } from './src/app/start-app';

startApp();

export function App(): ReactElement {
  return (
    <RootProviders>
      <SessionSwitch />
    </RootProviders>
  );
}
