import type { ComponentType, ReactElement } from 'react';
import { Deferred } from '../../shared/components/layout';

async function loadCard(): Promise<ComponentType> {
  return (await import('./components/TonightSummary')).TonightSummary;
}

/** Loaded apart, since Today is in the first load. Draws nothing on a night without checklists. */
export function TonightCard(): ReactElement {
  return <Deferred load={loadCard} props={{}} fallback={null} />;
}
