import sharp from 'sharp';
import { photosRoutes as routes } from '../../../core/contract/photos.contract';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';

let server, co;
beforeAll(async () => {
  server = await startTestServer();
  co = await server.newCompany();
});
afterAll(() => server.close());

const upload = (file, body = {}, person = co.staff) =>
  person.attempt(routes.uploadPhoto, { file, body });
const download = ({ id }, size?, person = co.staff) =>
  person.attempt(routes.getPhoto, { params: { id }, query: { size } });

async function uploadAs(bytes, type, name) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  const response = await fetch(`${server.url}/photos`, {
    method: 'POST',
    body: form,
    headers: { authorization: `Bearer ${co.staff.token}` },
  });
  return { status: response.status, body: await response.json() };
}

test('a photo comes back upright, without its metadata, and with a thumbnail', async () => {
  const sideways = await sharp(await plainJpeg('teal', 1200, 800))
    .withExif({
      IFD0: { Artist: 'Sam' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 48/1' },
    })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { status, body: photo } = await upload(sideways);
  expect([status, photo]).toEqual([
    201,
    { id: photo.id, url: `/photos/${photo.id}`, width: 800, height: 1200 },
  ]);
  const stored = await sharp((await download(photo)).body).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([
    800,
    1200,
    undefined,
  ]);
  expect(
    await sharp((await download(photo, 'thumbnail')).body).metadata(),
  ).toMatchObject({ width: 320, height: 480 });
});

test('the bytes decide, not the name or the type', async () => {
  const heic = Buffer.concat([
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    Buffer.alloc(200),
  ]);
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  expect((await uploadAs(await plainJpeg(), 'image/jpg', 'lobby')).status).toBe(
    201,
  );
  expect(
    (
      await uploadAs(
        await sharp(await plainJpeg())
          .png()
          .toBuffer(),
        'image/jpeg',
        'lobby.jpg',
      )
    ).status,
  ).toBe(201);
  expect(await uploadAs(heic, 'image/jpeg', 'lobby.jpg')).toMatchObject({
    status: 422,
    body: { code: 'photo_is_heic' },
  });
  for (const bytes of [
    svg,
    Buffer.alloc(0),
    (await plainJpeg()).subarray(0, 200),
  ]) {
    expect((await uploadAs(bytes, 'image/jpeg', 'lobby.jpg')).body.code).toBe(
      'photo_unreadable',
    );
  }
});

test('a photo past a limit is refused with the limit named', async () => {
  expect(await upload(Buffer.alloc(15 * 1024 * 1024 + 1))).toMatchObject({
    status: 413,
    body: { code: 'photo_too_heavy' },
  });
  const vast = await plainJpeg();
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(8001, frameHeader + 5);
  vast.writeUInt16BE(8000, frameHeader + 7);
  expect(await upload(vast)).toMatchObject({
    status: 422,
    body: { code: 'photo_too_many_pixels' },
  });
});

test('a resend is safe, and no one can replace a photo by reusing its id', async () => {
  const id = crypto.randomUUID();
  const [teal, red] = [await plainJpeg('teal'), await plainJpeg('red')];
  expect((await upload(teal, { id })).status).toBe(201);
  const original = (await download({ id })).body;
  const statuses = [
    await upload(teal, { id }),
    await upload(red, { id }),
    await upload(teal, { id }, co.manager),
  ].map(({ status }) => status);
  expect(statuses).toEqual([200, 409, 409]);
  expect((await download({ id })).body).toEqual(original);
});

test("a photo that no record holds is its uploader's alone", async () => {
  const { body: photo } = await upload(await plainJpeg());
  expect((await download(photo, 'full', co.admin)).status).toBe(404);
});
