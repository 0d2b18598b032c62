import { photosRoutes } from '../../core/contract/photos.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { fetchFile } from '../../src/services/api/calls';
import { dataLayer } from '../../src/services/data-layer/data-layer';
import { createQueuedWrite } from '../../src/services/outbox/queued-write';
import type { LocalPhoto } from '../../src/services/storage/photo-store';

/** The data layer on a browser's own storage, locks and requests, with no screens. */
const harness = {
  ...dataLayer,
  punches: createQueuedWrite(dataLayer.outbox, {
    kind: 'punch',
    route: timeclockRoutes.createPunch,
    topics: ['time'],
    stampsAttempts: true,
  }),
  async takePhoto(): Promise<LocalPhoto> {
    const canvas = new OffscreenCanvas(64, 48);
    canvas.getContext('2d');
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(blob), width: 64, height: 48 };
  },
  fetchPhoto: (id: string): Promise<Blob> =>
    fetchFile(photosRoutes.getPhoto, { params: { id }, query: {} }),
};

Object.assign(window, { harness });
