import { escapeUTF8 } from 'entities/escape';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';
import { formatDecimalAmount } from '@footing/domain/money';

/** Has the shape that Playwright's file chooser accepts. */
export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type Row = [label: string, value: string];
type ReceiptItem = [label: string, amountCents: number];

const LETTER_SIZE: [number, number] = [612, 792];
const MARGIN = 64;

/** Draws a one-page PDF with a title and a two-column table. */
export async function drawPdf(name: string, title: string, rows: Row[] = []): Promise<SampleFile> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(LETTER_SIZE);
  const right = page.getWidth() - MARGIN;

  page.drawRectangle({ x: 0, y: 776, width: page.getWidth(), height: 16, color: rgb(0.13, 0.3, 0.35) });
  page.drawText(title, { x: MARGIN, y: 700, size: 24, font: boldFont });
  page.drawText('Sample document', { x: MARGIN, y: 676, size: 12, font, color: rgb(0.4, 0.4, 0.4) });
  rows.forEach(([label, value], index) => {
    const y = 620 - index * 38;
    page.drawText(label, { x: MARGIN, y, size: 14, font });
    page.drawText(value, { x: right - boldFont.widthOfTextAtSize(value, 14), y, size: 14, font: boldFont });
    page.drawLine({ start: { x: MARGIN, y: y - 14 }, end: { x: right, y: y - 14 }, opacity: 0.15 });
  });
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

function drawReceiptLine([label, amountCents]: ReceiptItem, y: number): string {
  return `<text x="130" y="${y}">${escapeUTF8(label)}</text>
    <text x="470" y="${y}" text-anchor="end">${formatDecimalAmount(amountCents)}</text>`;
}

/** Draws a JPEG photo of a paper receipt on a table. */
export async function drawReceipt(name: string, vendor: string, items: ReceiptItem[]): Promise<SampleFile> {
  const totalCents = items.reduce((sum, [, amountCents]) => sum + amountCents, 0);
  const totalY = 270 + items.length * 44;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#c9bda9"/>
    <g transform="rotate(-1.5 300 400)" font-family="monospace" font-size="21" fill="#33302b">
      <rect x="106" y="58" width="400" height="700" opacity="0.18"/>
      <rect x="100" y="50" width="400" height="700" fill="#fdfcf8"/>
      <text x="300" y="135" text-anchor="middle" font-size="30" font-weight="bold">${escapeUTF8(vendor)}</text>
      <path d="M130 180h340M130 ${totalY - 42}h340" stroke="#33302b" stroke-width="2" stroke-dasharray="8 6"/>
      ${items.map((item, index) => drawReceiptLine(item, 234 + index * 44)).join('')}
      <g font-weight="bold" font-size="26">${drawReceiptLine(['TOTAL', totalCents], totalY)}</g>
      <path d="M170 630h260" stroke="#33302b" stroke-width="56" stroke-dasharray="3 4 8 3 2 6 5 2"/>
      <text x="300" y="705" text-anchor="middle">Thank you</text>
    </g>
  </svg>`;
  return { name, mimeType: 'image/jpeg', buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}
