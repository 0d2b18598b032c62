import { checklistsRoutes } from '../../core/contract/checklists.contract';
import type { BodyOf } from '../../core/contract/route';
import { newRecordId } from '../../src/services/api/record-id';
import { createMessaging } from '../../src/services/messages/create-messaging';
import type { Sending } from '../../src/services/messages/sending';
import type { Outbox } from '../../src/services/outbox/create-outbox';
import { createQueuedWrite } from '../../src/services/outbox/queued-write';
import type { KeptPhoto } from '../../src/services/storage/photo-store';
import type { SimulatedPhone } from '../support/simulated-phone';

const { createChecklistRun } = checklistsRoutes;

/** A simulated phone that also sends messages, photos and ticks, as the app does. */
export interface WorkPhone extends SimulatedPhone {
  sendMessage: Sending['sendMessage'];
  tick(
    body: BodyOf<typeof createChecklistRun>,
    photo?: KeptPhoto,
  ): Promise<string>;
  takePhoto(jpeg: Buffer): Promise<KeptPhoto>;
}

/** `onAcknowledged` gets the id in each of the server's replies, before its item leaves the outbox. */
export function equipPhone(
  phone: SimulatedPhone,
  onAcknowledged: (id: string) => void = () => {},
): WorkPhone {
  const outbox: Outbox = {
    ...phone.outbox,
    defineKind: (kind, hooks) =>
      phone.outbox.defineKind(kind, {
        ...hooks,
        onSent(reply, item) {
          onAcknowledged((reply as { id: string }).id);
          return hooks.onSent?.(reply, item);
        },
      }),
  };
  outbox.defineKind('punch', {});
  const ticks = createQueuedWrite<typeof createChecklistRun, null>(outbox, {
    kind: 'tick',
    route: createChecklistRun,
    topics: [],
    stampsAttempts: true,
  });
  return {
    ...phone,
    sendMessage: createMessaging({ ...phone, outbox }).sendMessage,
    async tick(body, photo) {
      const { id } = await ticks.enqueue(
        { body: { ...body, id: newRecordId(), photoUrl: photo?.url } },
        {
          lane: `ticks/${body.shiftId}`,
          afterLanes: ['punches'],
          photos: photo ? [photo] : [],
          display: null,
        },
      );
      return id;
    },
    takePhoto: jpeg =>
      phone.photos.keep({
        uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
        width: 64,
        height: 48,
      }),
  };
}
