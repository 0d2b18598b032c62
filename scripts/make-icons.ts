import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { root } from './lib/commands';

const BRAND = '#c00000';

function sparkle(x: number, y: number, r: number): string {
  const pinch = r * 0.16;
  return (
    `M${x} ${y - r}Q${x + pinch} ${y - pinch} ${x + r} ${y}` +
    `Q${x + pinch} ${y + pinch} ${x} ${y + r}` +
    `Q${x - pinch} ${y + pinch} ${x - r} ${y}` +
    `Q${x - pinch} ${y - pinch} ${x} ${y - r}Z`
  );
}

/** The one drawing, on a grid of 100: a map pin with a sparkle cut out of it. */
const PIN = 'M50 92C38 77 19 60 19 40a31 31 0 0 1 62 0C81 60 62 77 50 92Z';
const MARK = PIN + sparkle(50, 40, 21);

interface Icon {
  /** The mark's grid as a share of the icon's side. */
  scale: number;
  /** The red ground's corner radius; without one there is no ground. */
  corners?: number;
}

const icons = {
  rounded: { scale: 0.76, corners: 22 },
  round: { scale: 0.72, corners: 50 },
  square: { scale: 0.76, corners: 0 },
  // Launchers crop these two, so the mark keeps to the middle.
  maskable: { scale: 0.64, corners: 0 },
  foreground: { scale: 0.52 },
  silhouette: { scale: 1 },
} satisfies Record<string, Icon>;

function svgOf({ scale, corners }: Icon): string {
  const inset = Math.round(50 * (1 - scale));
  const ground =
    corners === undefined
      ? ''
      : `<rect width="100" height="100" rx="${corners}" fill="${BRAND}"/>`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}` +
    `<path transform="translate(${inset} ${inset}) scale(${scale})" fill="#fff" fill-rule="evenodd" d="${MARK}"/></svg>\n`
  );
}

async function save(file: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(path.join(root, file)), { recursive: true });
  await writeFile(path.join(root, file), content);
}

async function savePng(file: string, icon: Icon, side: number): Promise<void> {
  const picture = sharp(Buffer.from(svgOf(icon))).resize(side, side);
  // The App Store refuses an icon with an alpha channel.
  const finished = icon.corners === 0 ? picture.removeAlpha() : picture;
  await save(file, await finished.png({ compressionLevel: 9 }).toBuffer());
}

const web = 'web/public/icons';
const ios = 'ios/JanitorialStaff/Images.xcassets';
const android = 'android/app/src/main/res';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

Promise.all([
  save(`${web}/favicon.svg`, svgOf(icons.rounded)),
  savePng(`${web}/favicon.png`, icons.rounded, 48),
  savePng(`${web}/icon-192.png`, icons.rounded, 192),
  savePng(`${web}/icon-512.png`, icons.rounded, 512),
  savePng(`${web}/maskable-512.png`, icons.maskable, 512),
  savePng(`${web}/apple-touch-icon.png`, icons.square, 180),
  savePng(`${ios}/AppIcon.appiconset/AppIcon.png`, icons.square, 1024),
  savePng(`${ios}/LaunchMark.imageset/LaunchMark.png`, icons.rounded, 288),
  ...Object.entries(densities).flatMap(([name, density]) => {
    const launcher = `${android}/mipmap-${name}/ic_launcher`;
    const notification = `${android}/drawable-${name}/ic_notification.png`;
    return [
      savePng(`${launcher}.png`, icons.rounded, 48 * density),
      savePng(`${launcher}_round.png`, icons.round, 48 * density),
      savePng(`${launcher}_foreground.png`, icons.foreground, 108 * density),
      savePng(notification, icons.silhouette, 24 * density),
    ];
  }),
]).then(files => console.log(`Drew ${files.length} icons.`));
