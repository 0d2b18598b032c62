import type { ComponentType, ReactElement } from 'react';
import { Deferred } from '../../shared/components/layout';
import type { ShiftLogsProps } from './components/ShiftLogs';

// Today is in the first load, and most people need neither of these when it opens.

const loadShiftLogs = async (): Promise<ComponentType<ShiftLogsProps>> =>
  (await import('./components/ShiftLogs')).ShiftLogs;

const loadClientHome = async (): Promise<ComponentType> =>
  (await import('./components/ClientHome')).ClientHome;

export function LogServiceCard(props: ShiftLogsProps): ReactElement {
  return <Deferred load={loadShiftLogs} props={props} fallback={null} />;
}

export function ClientRecords(): ReactElement {
  return <Deferred load={loadClientHome} props={{}} />;
}
