import type { ReactElement } from 'react';
import { Row } from '../../../shared/components/layout';
import { StatusTag, type StatusTagProps } from '../../../shared/components/ui';

/** A tag that keeps its own width in a table. */
export function statusCell(status: StatusTagProps): ReactElement {
  return (
    <Row>
      <StatusTag {...status} />
    </Row>
  );
}
