import { isDeepStrictEqual } from 'node:util';
import { splitIntoChunks } from '@footing/domain/arrays';
import { MINUTE_MS } from '@footing/domain/dates';
import { getThumbnailKey } from '@footing/domain/documents/fileKeys';
import { COLLECTION_NAMES } from '@footing/domain/records/collections';
import type { User } from '@footing/domain/users/types';
import { createThumbnail } from '../../functions/src/documents/createThumbnail';
import { getObjectStore } from '../../functions/src/objectStore/getObjectStore';
import { recomputeCompanySummaries } from '../../functions/src/summaries/recomputeCompanySummaries';
import { createAuthUsers, writeRecords } from '../fixtures/writeRecords';
import { runWithoutTriggers } from '../services/runWithoutTriggers';
import type { ServiceAddresses } from '../services/ServiceAddresses';
import type { CompanySeed } from './CompanySeed';

/** With more at once, their transactions expire while they wait for the emulator. */
const MAX_CONCURRENT_RECOUNTS = 20;

export interface Seed {
  companies: CompanySeed[];
  /** Needed only for users without a membership. */
  users?: Record<string, User>;
}

const EMPTY_SEED: Seed = { companies: [] };

function listUsers({ companies, users = {} }: Seed): User[] {
  return [...new Set([...Object.values(users), ...companies.flatMap(seed => seed.users)])];
}

function groupByCollection(seed: Seed): Record<string, { id: string }[]> {
  const { companies } = seed;
  return {
    users: listUsers(seed),
    companies: companies.map(({ company }) => company),
    ...Object.fromEntries(
      COLLECTION_NAMES.map(name => [name, companies.flatMap<{ id: string }>(company => company[name])]),
    ),
  };
}

async function writeFile({ document, content }: CompanySeed['files'][number]): Promise<void> {
  await getObjectStore().putObject(document.fileKey, content, document.mimeType);
  if (document.hasThumbnail) {
    const thumbnail = await createThumbnail(content, document.mimeType);
    await getObjectStore().putObject(getThumbnailKey(document), thumbnail, 'image/jpeg');
  }
}

/** Stores the records, accounts, files and summaries of `seed`, skipping what is equal in `storedSeed`. */
export async function writeSeed(seed: Seed, storedSeed = EMPTY_SEED): Promise<void> {
  const storedRecords = Object.values(groupByCollection(storedSeed)).flat();
  const storedById = new Map(storedRecords.map(record => [record.id, record]));
  const changedRecords = Object.entries(groupByCollection(seed)).map(([collection, records]) => [
    collection,
    records.filter(record => !isDeepStrictEqual(record, storedById.get(record.id))),
  ]);
  const files = seed.companies.flatMap(company => company.files);
  // A replica fetches the last minute's changes again at each launch, so a new company's history is older.
  const overrides = storedSeed === EMPTY_SEED ? { updatedAt: Date.now() - 10 * MINUTE_MS } : {};

  await Promise.all([
    writeRecords(Object.fromEntries(changedRecords), overrides),
    createAuthUsers(listUsers(seed).filter(user => !storedById.has(user.id))),
    ...files.filter(file => !storedById.has(file.document.id)).map(writeFile),
  ]);
  for (const companies of splitIntoChunks(seed.companies, MAX_CONCURRENT_RECOUNTS)) {
    await Promise.all(companies.map(({ company }) => recomputeCompanySummaries(company.id)));
  }
}

export function writeSeedWithoutTriggers(addresses: ServiceAddresses, seed: Seed): Promise<void> {
  return runWithoutTriggers(addresses, () => writeSeed(seed));
}
