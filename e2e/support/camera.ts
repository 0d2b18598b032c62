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
const WHITE = 255;
const CORNER = { width: 540, height: 480, channels: 1 } as const;
const MARGIN_POINTS = 36;
const PIXELS_PER_POINT = 2;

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
  // Once the server has taken a photo, sharp in this process reads no SVG.
  const pixels = Buffer.alloc(CORNER.width * CORNER.height, WHITE);
  const toPixel = (points: number): number =>
    Math.round((points - MARGIN_POINTS) * PIXELS_PER_POINT);
  for (const shape of drawing.matchAll(/^(\S+) (\S+) (\S+) \3 re$/gm)) {
    const [x = 0, y = 0, side = 0] = shape.slice(1).map(Number);
    for (let row = toPixel(y); row < toPixel(y + side); row += 1) {
      const start = row * CORNER.width;
      pixels.fill(0, start + toPixel(x), start + toPixel(x + side));
    }
  }
  return sharp(pixels, { raw: CORNER }).png().toBuffer();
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
