import type { ReactElement } from 'react';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { DialogHost } from './DialogHost';

interface DialogProps extends DialogFrameProps {
  open?: boolean;
}

export function Dialog({
  open = true,
  ...frame
}: DialogProps): ReactElement | null {
  // iOS shows a second modal only from inside the first, so questions asked
  // while this one is open need a host here.
  return open ? (
    <DialogFrame {...frame} overlay={<DialogHost inDialog />} />
  ) : null;
}
