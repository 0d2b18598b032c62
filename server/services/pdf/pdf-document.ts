import { createRequire } from 'node:module';

export type Pdf = PDFKit.PDFDocument;

/** Pass these to `pdf.font`. PDFKit's own fonts lack letters such as ễ and Ł. */
export const pdfFonts = {
  regular: 'DejaVuSans',
  bold: 'DejaVuSans-Bold',
} as const;

export const pdfColors = {
  brand: '#c00000',
  text: '#1f2937',
  muted: '#6b7280',
  rule: '#e2e8f0',
  tableHead: '#dae9f8',
} as const;

export const PDF_MARGIN = 48;

/**
 * A US Letter document with no page yet. It is a stream: hand it over as a download,
 * draw, then call `end`. PDFKit is loaded on first use, to keep it out of memory.
 */
export async function openPdf(
  title: string,
  options?: PDFKit.PDFDocumentOptions,
): Promise<Pdf> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'LETTER',
    margin: PDF_MARGIN,
    autoFirstPage: false,
    info: { Title: title },
    ...options,
  });
  const { resolve } = createRequire(__filename);
  for (const name of Object.values(pdfFonts)) {
    pdf.registerFont(name, resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
  }
  return pdf.font(pdfFonts.regular);
}

/** Starts a page with a title, a line under it and a red rule. */
export function addTitledPage(pdf: Pdf, title: string, subtitle: string): void {
  pdf.addPage();
  pdf.font(pdfFonts.bold).fontSize(16).fillColor(pdfColors.text).text(title);
  pdf
    .font(pdfFonts.regular)
    .fontSize(9)
    .fillColor(pdfColors.muted)
    .text(subtitle);
  const { width, margins } = pdf.page;
  const y = pdf.y + 6;
  pdf
    .moveTo(margins.left, y)
    .lineTo(width - margins.right, y)
    .lineWidth(1.5)
    .stroke(pdfColors.brand);
  pdf.fillColor(pdfColors.text).y = y + 12;
}
