import { createHash } from 'node:crypto';
import type { Document } from '@footing/domain/documents/types';
import { generateId } from '../../dev/fixtures/builders';
import { callAdmin } from './admin/callAdmin';
import { seedRecords, type SeededCompany } from './seed';

/** Returns a one-page PDF. Without a `title`, every call returns different bytes. */
export async function generatePdf(title = generateId()): Promise<Buffer> {
  return Buffer.from(await callAdmin('drawPdf', title), 'base64');
}

/** Returns a 600×800 photo of a receipt. Without a `vendor`, every call returns different bytes. */
export async function generateJpeg(vendor = generateId()): Promise<Buffer> {
  return Buffer.from(await callAdmin('drawReceipt', vendor), 'base64');
}

/** Adds an uploaded document whose bytes are in the object store. */
export async function seedStoredDocument(
  seededCompany: SeededCompany,
  content: Buffer,
  overrides: Partial<Document> = {},
): Promise<Document> {
  const sha256 = createHash('sha256').update(content).digest('hex');
  const { documents } = await seedRecords(seededCompany, {
    documents: [{ sizeBytes: content.length, sha256, ...overrides }],
  });
  const [document] = documents as [Document];
  await callAdmin('putObject', document.fileKey, content.toString('base64'), document.mimeType);
  return document;
}

export async function readStoredFile(fileKey: string): Promise<Buffer> {
  return Buffer.from(await callAdmin('readObject', fileKey), 'base64');
}
