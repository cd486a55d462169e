import { detectMimeType, normalizeFileName, XLSX_MIME_TYPE } from './fileTypes';

function toBytes(text) {
  return Buffer.from(text, 'latin1');
}

describe('detectMimeType', () => {
  it.each([
    ['a PDF without an extension', '%PDF-1.7', 'statement', 'application/pdf'],
    ['a PDF with leading white space', '\r\n%PDF-1.4', 'bill.PDF', 'application/pdf'],
    ['a JPEG named .png', '\xff\xd8\xff\xe0', 'photo.png', 'image/jpeg'],
    ['a PNG', '\x89PNG\r\n\x1a\n', 'screenshot.png', 'image/png'],
    ['HEIC bytes named .jpg', '\0\0\0\x18ftypheic', 'IMG_0001.jpg', 'image/heic'],
    ['a workbook', 'PK\x03\x04', 'payroll.xlsx', XLSX_MIME_TYPE],
    ['a password-protected workbook', '\xd0\xcf\x11\xe0', 'payroll.xlsx', XLSX_MIME_TYPE],
    ['a Windows-1252 CSV', 'Caf\xe9;12,50', 'EXPORT.CSV', 'text/csv'],
    ['a UTF-16 CSV', '\xff\xfea\0,\0b\0', 'export.csv', 'text/csv'],
    ['a CSV that mentions a PDF header', 'note\n%PDF-1.4', 'notes.csv', 'text/csv'],
  ])('recognizes %s', (_description, content, fileName, expectedType) => {
    expect(detectMimeType(toBytes(content), fileName)).toBe(expectedType);
  });

  it.each([
    ['a program named .pdf', 'MZ\x90\0', 'invoice.pdf'],
    ['a program named .csv', 'MZ\x90\0', 'export.csv'],
    ['a web page named .pdf', '<html>', 'invoice.pdf'],
    ['a Word document', 'PK\x03\x04', 'letter.docx'],
    ['an archive that holds a PDF', 'PK\x03\x04 %PDF-1.4', 'bills.pdf'],
    ['a video', '\0\0\0\x14ftypqt  ', 'clip.heic'],
    ['plain text', 'Hello', 'notes.txt'],
  ])('refuses %s', (_description, content, fileName) => {
    expect(detectMimeType(toBytes(content), fileName)).toBeNull();
  });
});

describe('normalizeFileName', () => {
  it.each([
    ['Receipt.JPEG', 'image/jpeg', 'Receipt.JPEG'],
    ['IMG_0001.jpg', 'image/heic', 'IMG_0001.heic'],
    ['Invoice 12.2026', 'application/pdf', 'Invoice 12.2026.pdf'],
    ['../a\\b\n.pdf', 'application/pdf', '..-a-b .pdf'],
    ['', 'application/pdf', 'file.pdf'],
  ])('turns %j of type %s into %j', (fileName, mimeType, expectedName) => {
    expect(normalizeFileName(fileName, mimeType)).toBe(expectedName);
  });

  it('shortens a long name without splitting a character or losing the extension', () => {
    expect(normalizeFileName(`${'𝒳'.repeat(200)}.pdf`, 'application/pdf')).toBe(`${'𝒳'.repeat(125)}.pdf`);
  });
});
