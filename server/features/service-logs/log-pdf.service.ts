import { DateTime } from 'luxon';
import type { Language } from '../../../core/contract/language';
import { idOfPhoto } from '../../../core/contract/photos.contract';
import type {
  LoggedVisit,
  ServiceLog,
} from '../../../core/contract/service-logs.contract';
import { wordingOf } from '../../../core/rules/checklists/wording';
import { searchWords } from '../../../core/rules/search-text';
import {
  asClientSeesIt,
  serviceNameOf,
} from '../../../core/rules/service-logs';
import { workdayOf } from '../../../core/rules/workdays';
import type { Download } from '../../services/endpoint';
import {
  addTitledPage,
  openPdf,
  PDF_MARGIN,
  pdfColors,
  pdfFonts,
  type Pdf,
} from '../../services/pdf/pdf-document';
import type { Caller } from '../../services/work';
import { readPhoto } from '../photos';
import { pdfWords, type PdfWords } from './log-pdf.wording';
import { getLog } from './log-view.service';

const WIDTH = 516;
const LABEL_WIDTH = 170;
const GAP = 12;
const PHOTO = { width: (WIDTH - GAP) / 2, height: 189, caption: 26 };
/** More than these would make a file too large to email, so thumbnails are used. */
const MOST_FULL_SIZE_PHOTOS = 12;

interface Sheet {
  pdf: Pdf;
  language: Language;
  words: PdfWords;
  time(instant: string): string;
}

function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.height - PDF_MARGIN) {
    pdf.addPage();
  }
}

function drawHeading(pdf: Pdf, title: string, roomBelow = 40): void {
  makeRoom(pdf, 32 + roomBelow);
  pdf
    .font(pdfFonts.bold)
    .fontSize(10)
    .fillColor(pdfColors.brand)
    .text(title.toUpperCase(), PDF_MARGIN, pdf.y + GAP);
  pdf.y += 8;
}

/** A label beside a value that may run over lines and pages. An empty one is left out. */
function drawLine(pdf: Pdf, label: string, value: string | null): void {
  if (!value) {
    return;
  }
  pdf.font(pdfFonts.regular).fontSize(10);
  const labelBox = { width: LABEL_WIDTH - GAP };
  makeRoom(pdf, pdf.heightOfString(label, labelBox) + GAP);
  const { y: top, page } = pdf;
  pdf.fillColor(pdfColors.muted).text(label, PDF_MARGIN, top, labelBox);
  const labelEnd = pdf.y;
  pdf.fillColor(pdfColors.text).text(value, PDF_MARGIN + LABEL_WIDTH, top, {
    width: WIDTH - LABEL_WIDTH,
  });
  const y = (pdf.page === page ? Math.max(pdf.y, labelEnd) : pdf.y) + 4;
  pdf
    .moveTo(PDF_MARGIN, y)
    .lineTo(PDF_MARGIN + WIDTH, y)
    .lineWidth(0.5)
    .stroke(pdfColors.rule);
  pdf.y = y + 5;
}

function drawVisit(
  { pdf, language, words, time }: Sheet,
  visit: LoggedVisit,
): void {
  drawHeading(pdf, words.areas);
  for (const area of visit.areas) {
    const { name, done, total, startedAt, finishedAt, tasks = [] } = area;
    const times = new Set(
      [startedAt, finishedAt].flatMap(at => (at ? time(at) : [])),
    );
    const span = times.size > 0 ? `  ·  ${[...times].join(' – ')}` : '';
    drawLine(
      pdf,
      name ?? words.noArea,
      [
        `${done} ${words.of} ${total}${span}`,
        ...tasks.map(task => `✓ ${wordingOf(task, language)}`),
      ].join('\n'),
    );
  }
  if (visit.unfinished.length > 0) {
    drawHeading(pdf, words.unfinished);
    for (const item of visit.unfinished) {
      drawLine(pdf, item.areaName ?? words.noArea, wordingOf(item, language));
    }
  }
}

async function drawPhotos(
  caller: Caller,
  { pdf, words }: Sheet,
  { photoUrls, visit, areaName }: ServiceLog,
): Promise<void> {
  const size = photoUrls.length > MOST_FULL_SIZE_PHOTOS ? 'thumbnail' : 'full';
  const rowHeight = PHOTO.height + PHOTO.caption;
  drawHeading(pdf, words.photos, rowHeight);
  let top = pdf.y;
  for (const [at, url] of photoUrls.entries()) {
    const column = at % 2;
    if (column === 0) {
      makeRoom(pdf, rowHeight);
      top = pdf.y;
    }
    const left = PDF_MARGIN + column * (PHOTO.width + GAP);
    const area = visit?.areas.find(each => each.photoUrls.includes(url));
    pdf
      .image(await readPhoto(caller, idOfPhoto(url), size), left, top, {
        fit: [PHOTO.width, PHOTO.height],
      })
      .font(pdfFonts.regular)
      .fontSize(9)
      .fillColor(pdfColors.muted)
      .text(area?.name ?? areaName ?? '', left, top + PHOTO.height + 4, {
        width: PHOTO.width,
        height: 12,
        ellipsis: true,
      });
    pdf.y = top + rowHeight;
  }
}

/** It gets forwarded, so whoever saves it, it holds only what the client may see. */
export async function printLog(caller: Caller, id: string): Promise<Download> {
  const log = asClientSeesIt(await getLog(caller, id));
  const { company, language } = caller;
  const { visit } = log;
  const words = pdfWords[language];
  const writer =
    (style: Intl.DateTimeFormatOptions) =>
    (instant: string): string =>
      DateTime.fromISO(instant, {
        zone: company.timezone,
        locale: language,
      }).toLocaleString(style);
  const dayTime = writer({
    ...DateTime.DATETIME_MED_WITH_WEEKDAY,
    timeZoneName: 'short',
  });
  const title = `${words.record}: ${log.siteName}`;
  const pdf = await openPdf(title);
  const sheet = { pdf, language, words, time: writer(DateTime.TIME_SIMPLE) };

  addTitledPage(pdf, title, `${log.siteAddress}  ·  ${company.name}`);
  if (log.status === 'held') {
    drawHeading(pdf, words.held);
  }
  drawLine(pdf, words.service, serviceNameOf(log, language));
  drawLine(pdf, words.area, log.areaName);
  drawLine(
    pdf,
    visit ? words.began : words.performed,
    dayTime(log.performedAt),
  );
  drawLine(pdf, words.ended, visit && dayTime(visit.endedAt));
  drawLine(pdf, words.crew, log.crew.join(', '));
  drawLine(
    pdf,
    words.tasks,
    visit?.total ? `${visit.done} ${words.of} ${visit.total}` : null,
  );
  drawLine(pdf, words.note, log.note);
  drawLine(pdf, words.stamped, dayTime(log.stampedAt));
  drawLine(pdf, words.reference, id);
  if (visit?.total) {
    drawVisit(sheet, visit);
  }
  if (log.annotations.length > 0) {
    drawHeading(pdf, words.notes);
    for (const { userName, stampedAt, text } of log.annotations) {
      drawLine(pdf, `${userName}\n${dayTime(stampedAt)}`, text);
    }
  }
  if (log.photoUrls.length > 0) {
    await drawPhotos(caller, sheet, log);
  }
  pdf.end();
  const day = workdayOf(Date.parse(log.performedAt), company);
  return {
    content: pdf as unknown as Download['content'],
    fileName: `${[...searchWords(log.siteName), day].join('-')}.pdf`,
  };
}
