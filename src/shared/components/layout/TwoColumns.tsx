import type { ReactElement, ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { Column, Row } from './Stack';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side at a desk, and one under the other on a phone. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  return useIsWide() ? (
    <Row gap="xxl" align="flex-start">
      <Column grow gap="lg">
        {first}
      </Column>
      <Column grow gap="lg">
        {second}
      </Column>
    </Row>
  ) : (
    <>
      {first}
      {second}
    </>
  );
}
