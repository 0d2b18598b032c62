import { Readable } from 'node:stream';
import type { Download } from '../../services/endpoint';
import { createPacer } from '../../services/pacing';
import {
  addTitledPage,
  openPdf,
  PDF_MARGIN,
  pdfColors,
  pdfFonts,
  type Pdf,
} from '../../services/pdf/pdf-document';
import type { Caller } from '../../services/work';
import { selectSiteNames } from '../sites';
import { sheetWording, type SheetWording } from './timesheet-pdf.wording';
import { timesheetTable } from './timesheet-table';
import { hasTime, streamSheets, type SheetFilter } from './timesheets.service';

const COLUMN_WIDTHS = [56, 132, 42, 42, 46, 50, 50, 50, 48];
const TABLE_WIDTH = COLUMN_WIDTHS.reduce((sum, width) => sum + width);
const SITE_COLUMN = 1;
// An embedded font lays out and remembers every distinct time, which is slow and grows without end.
const FIGURES = 'Helvetica';
const FIGURES_BOLD = 'Helvetica-Bold';
const BASELINE = 11;
const ROW_HEIGHT = 16;
const FOOTER_HEIGHT = 90;
/** Kept on one page with the signatures, so that nobody signs a bare total. */
const CLOSING_ROWS = 4;

function drawRow(pdf: Pdf, cells: readonly string[], isHeading: boolean): void {
  const top = pdf.y;
  if (isHeading) {
    pdf
      .rect(PDF_MARGIN, top, TABLE_WIDTH, ROW_HEIGHT)
      .fill(pdfColors.tableHead);
  }
  pdf.fontSize(8).fillColor(pdfColors.text);
  let left = PDF_MARGIN;
  const line = { lineBreak: false, baseline: 'alphabetic' } as const;
  COLUMN_WIDTHS.forEach((width, column) => {
    const text = cells[column];
    if (text && column === SITE_COLUMN && !isHeading) {
      // A name may run on into the empty cells beside it.
      const room = cells[2] || cells[3] ? width : width + 84;
      pdf
        .font(pdfFonts.regular)
        .fontSize(7.5)
        .text(text, left + 3, top + BASELINE, {
          baseline: 'alphabetic',
          width: room - 4,
          height: ROW_HEIGHT - 4,
          ellipsis: true,
        })
        .fontSize(8);
    } else if (text) {
      pdf.font(isHeading ? FIGURES_BOLD : FIGURES);
      const indent =
        column <= SITE_COLUMN ? 3 : width - 3 - pdf.widthOfString(text);
      pdf.text(text, left + indent, top + BASELINE, line);
    }
    left += width;
  });
  pdf.y = top + ROW_HEIGHT;
  pdf
    .moveTo(PDF_MARGIN, pdf.y)
    .lineTo(left, pdf.y)
    .lineWidth(0.5)
    .stroke(pdfColors.rule);
}

function drawFooter(
  pdf: Pdf,
  words: SheetWording,
  hasUnapproved: boolean,
): void {
  const note = hasUnapproved ? `${words.unapproved} ${words.note}` : words.note;
  pdf
    .font(pdfFonts.regular)
    .fontSize(7.5)
    .fillColor(pdfColors.muted)
    .text(note, PDF_MARGIN, pdf.y + 8);
  const top = pdf.y + 44;
  words.signatures.forEach((role, at) => {
    const left = PDF_MARGIN + at * 280;
    pdf
      .moveTo(left, top)
      .lineTo(left + 236, top)
      .stroke(pdfColors.muted);
    pdf.text(role, left, top + 4, { lineBreak: false });
  });
}

export async function exportTimesheetsPdf(
  caller: Caller,
  filter: SheetFilter,
): Promise<Download> {
  const { name: companyName, timezone } = caller.company;
  const words = sheetWording[caller.language];
  const rest = createPacer();
  const sheets = await streamSheets(caller, filter, rest);
  const context = { words, timezone, siteNames: await selectSiteNames(caller) };
  const range = `${filter.from} ${words.to} ${filter.to}`;
  const pdf = await openPdf(`${words.title} ${range}`);

  // PDFKit takes no notice of a slow reader, so each sheet is drawn only when the one before is taken.
  async function* chunks(): AsyncGenerator<Buffer | string> {
    for await (const sheet of sheets) {
      if (!hasTime(sheet.timesheet)) {
        continue;
      }
      const { userName, payrollId, unapprovedCount } = sheet.timesheet;
      const subtitle = [
        words.title,
        companyName,
        range,
        payrollId && `${words.payrollId} ${payrollId}`,
        timezone,
      ]
        .filter(Boolean)
        .join(' · ');
      const rows = timesheetTable(sheet, context);
      for (const [at, cells] of rows.entries()) {
        const rowsLeft = rows.length - at;
        const needed =
          rowsLeft <= CLOSING_ROWS
            ? rowsLeft * ROW_HEIGHT + FOOTER_HEIGHT
            : ROW_HEIGHT;
        if (at === 0 || pdf.y + needed > pdf.page.maxY()) {
          addTitledPage(pdf, userName, subtitle);
          drawRow(pdf, words.columns, true);
        }
        drawRow(pdf, cells, rowsLeft === 1);
        await rest();
      }
      drawFooter(pdf, words, unapprovedCount > 0);
      yield pdf.read() ?? '';
    }
    if (!pdf.page) {
      addTitledPage(pdf, words.title, `${companyName} · ${range}`);
      pdf.text(words.empty);
    }
    pdf.end();
    yield* pdf;
  }
  return {
    content: Readable.from(chunks(), { objectMode: false }),
    fileName: `timesheets-${filter.from}-to-${filter.to}.pdf`,
  };
}
