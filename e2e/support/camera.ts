import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { areasRoutes } from '../../core/contract/areas.contract';
import type { ApiUser } from '../../server/client/api-user';

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_EACH = 30;
const GREY = 128;

/** Chromium reads this file each time its fake camera starts. */
const film = join(tmpdir(), `jsm-camera-${randomUUID()}.y4m`);

export const cameraArguments = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${film}`,
];

/** The corner of the page that an area's label is printed on, drawn from the PDF's own filled shapes. */
export async function printedLabel(
  manager: ApiUser,
  areaId: string,
): Promise<Buffer> {
  const { body } = await manager.attempt(areasRoutes.printAreaLabel, {
    params: { id: areaId },
  });
  const streams = (body as unknown as Buffer)
    .toString('latin1')
    .matchAll(/\nstream\n(.*?)\nendstream/gs);
  const drawing = [...streams]
    .map(([, bytes = '']) =>
      inflateSync(Buffer.from(bytes, 'latin1')).toString(),
    )
    .join('');
  const shapes = [...drawing.matchAll(/^(\S+) (\S+) (\S+) \3 re$/gm)].map(
    ([, x, y, side]) => `M${x} ${y}h${side}v${side}h-${side}z`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="480" viewBox="36 36 270 240"><rect width="612" height="792" fill="white"/><path d="${shapes.join('')}"/></svg>`,
  );
}

/** From the camera's next start, it shows each picture on black for 30 frames. */
export async function showToCamera(...pictures: Buffer[]): Promise<void> {
  const parts: Buffer[] = [
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`),
  ];
  for (const picture of pictures) {
    const light = await sharp(picture)
      .resize(WIDTH, HEIGHT, { fit: 'contain' })
      .flatten()
      .greyscale()
      .raw()
      .toBuffer();
    const frame = Buffer.concat([
      Buffer.from('FRAME\n'),
      light,
      Buffer.alloc(light.length / 2, GREY),
    ]);
    parts.push(...Array<Buffer>(FRAMES_EACH).fill(frame));
  }
  await writeFile(film, Buffer.concat(parts));
}

export function putCameraAway(): Promise<void> {
  return rm(film, { force: true });
}
