import type { PaperSize } from '../../../core/contract/areas.contract';
import { Refusal } from '../../../core/contract/refusal';
import { searchWords } from '../../../core/rules/search-text';
import type { Download } from '../../services/endpoint';
import {
  openPdf,
  pdfColors,
  pdfFonts,
  type Pdf,
} from '../../services/pdf/pdf-document';
import { found, type Caller } from '../../services/work';
import { requireOpenSite } from '../sites';
import { selectAreasOfSite, selectVisibleArea } from './areas.queries';
import type { AreaRow } from './areas.tables';

const COLUMNS = 2;
const ROWS = 3;
const PAGE_MARGIN = 36;
const PADDING = 12;
const CODE_SIDE = 132;
/** Four modules of the code, which a decoder needs blank. */
const QUIET_ZONE = 18;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** As one filled path, so that it is sharp at any size and has no seams. */
async function drawCode(
  pdf: Pdf,
  text: string,
  x: number,
  y: number,
): Promise<void> {
  const { default: qrcode } = await import('qrcode');
  const { modules } = qrcode.create(text, { errorCorrectionLevel: 'Q' });
  const step = CODE_SIDE / modules.size;
  modules.data.forEach((isDark, at) => {
    if (isDark) {
      pdf.rect(
        x + (at % modules.size) * step,
        y + Math.floor(at / modules.size) * step,
        step,
        step,
      );
    }
  });
  pdf.fill('black');
}

async function drawLabel(
  pdf: Pdf,
  { x, y, width, height }: Box,
  area: AreaRow,
  siteName: string,
): Promise<void> {
  const line = {
    width: width - 2 * PADDING,
    align: 'center',
    ellipsis: true,
  } as const;
  const codeTop = y + PADDING + 12 + QUIET_ZONE;
  pdf
    .rect(x, y, width, height)
    .lineWidth(0.5)
    .dash(4, { space: 4 })
    .stroke(pdfColors.muted)
    .undash();
  pdf
    .font(pdfFonts.regular)
    .fontSize(10)
    .fillColor(pdfColors.text)
    .text(siteName, x + PADDING, y + PADDING, { ...line, height: 14 });
  await drawCode(pdf, area.qrCode, x + (width - CODE_SIDE) / 2, codeTop);
  pdf
    .font(pdfFonts.bold)
    .fontSize(15)
    .fillColor(pdfColors.text)
    .text(area.name, x + PADDING, codeTop + CODE_SIDE + QUIET_ZONE, {
      ...line,
      height: 40,
    });
}

async function printLabels(
  title: string,
  siteName: string,
  areas: readonly AreaRow[],
  paper: PaperSize = 'letter',
): Promise<Download> {
  const pdf = await openPdf(title, { size: paper.toUpperCase(), margin: 0 });
  for (const [at, area] of areas.entries()) {
    const place = at % (COLUMNS * ROWS);
    if (place === 0) {
      pdf.addPage();
    }
    const width = (pdf.page.width - 2 * PAGE_MARGIN) / COLUMNS;
    const height = (pdf.page.height - 2 * PAGE_MARGIN) / ROWS;
    const corner = {
      x: PAGE_MARGIN + (place % COLUMNS) * width,
      y: PAGE_MARGIN + Math.floor(place / COLUMNS) * height,
    };
    await drawLabel(pdf, { ...corner, width, height }, area, siteName);
  }
  pdf.end();
  return {
    content: pdf as unknown as Download['content'],
    fileName: `${['labels', ...searchWords(title)].join('-')}.pdf`,
  };
}

export async function printSiteLabels(
  caller: Caller,
  siteId: string,
  paper?: PaperSize,
): Promise<Download> {
  const site = await requireOpenSite(caller, siteId);
  const areas = await selectAreasOfSite(caller, siteId);
  if (areas.length === 0) {
    throw new Refusal('no_areas');
  }
  return printLabels(site.name, site.name, areas, paper);
}

export async function printAreaLabel(
  caller: Caller,
  areaId: string,
  paper?: PaperSize,
): Promise<Download> {
  const area = found(await selectVisibleArea(caller, areaId));
  if (area.removed) {
    throw new Refusal('area_removed');
  }
  const site = await requireOpenSite(caller, area.siteId);
  return printLabels(area.name, site.name, [area], paper);
}
