// Remakes the pictures in docs/screenshots from the demo's company.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import type { Role } from '../../core/contract/route';
import { buildWhatIsStale } from '../../scripts/lib/build';
import { provideChromium } from '../../scripts/lib/chromium';
import { announce, root, runScript } from '../../scripts/lib/commands';
import { colors } from '../../src/theme/colors';
import { openDemoEvening, type DemoEvening } from '../support/demo-evening';
import { watchLoading } from '../support/settle';

const FOLDER = path.join(root, 'docs', 'screenshots');
const SCALE = 1.5;
const PHONE = { width: 390 * SCALE, height: 844 * SCALE };
const GAP = 16 * SCALE;

interface Subject {
  page: Page;
  press(name: string | RegExp): Promise<void>;
  picture(): Promise<Buffer>;
}

async function open(
  demo: DemoEvening,
  role: Role,
  width?: number,
): Promise<Subject> {
  const { lat, lng } = demo.sites.tower;
  const page = await demo.openAs(role, {
    width,
    position: { lat: lat + 0.0007, lng },
    permissions: ['notifications'],
    context: { deviceScaleFactor: SCALE },
  });
  const settle = watchLoading(page);
  return {
    page,
    press: name => page.getByRole('button', { name }).first().click(),
    async picture() {
      await page.mouse.move(0, 0);
      await settle();
      return page.screenshot({ animations: 'disabled' });
    },
  };
}

async function phonePictures(demo: DemoEvening): Promise<Buffer[]> {
  const cleaner = await open(demo, 'staff');
  await cleaner.page.getByRole('button', { name: 'Clock In' }).waitFor();
  const today = await cleaner.picture();
  await cleaner.press('Clock In');
  await cleaner.press('Open checklist');
  await cleaner.picture();
  // Leaves the clock-in's toast behind.
  await cleaner.page.reload();
  const checklist = await cleaner.picture();

  const manager = await open(demo, 'manager');
  await manager.page.goto('/app/messages');
  await manager.press(/coffee stain/);
  const conversation = await manager.picture();

  const client = await open(demo, 'client');
  await client.press(/Meridian Tower.*tasks done/s);
  return [today, checklist, conversation, await client.picture()];
}

function sideBySide(pictures: Buffer[]): Sharp {
  return sharp({
    create: {
      width: GAP + pictures.length * (PHONE.width + GAP),
      height: PHONE.height + 2 * GAP,
      channels: 3,
      background: colors.divider,
    },
  }).composite(
    pictures.map((input, at) => ({
      input,
      top: GAP,
      left: GAP + at * (PHONE.width + GAP),
    })),
  );
}

async function save(name: string, picture: Sharp): Promise<void> {
  const file = path.join(FOLDER, `${name}.webp`);
  await picture.webp({ quality: 85, smartSubsample: true }).toFile(file);
  announce(`Wrote ${path.relative(root, file)}`);
}

runScript(async () => {
  await buildWhatIsStale('web');
  await mkdir(FOLDER, { recursive: true });
  const browser = await chromium.launch({ executablePath: provideChromium() });
  const demo = await openDemoEvening(browser);
  try {
    await save('phones', sideBySide(await phonePictures(demo)));
    const desk = await open(demo, 'manager', 1280);
    await desk.page.goto('/app/time/review');
    await save('desk', sharp(await desk.picture()));
  } finally {
    await browser.close();
    await demo.close();
  }
});
