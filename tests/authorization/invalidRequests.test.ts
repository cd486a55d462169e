import { BYTES_PER_MEGABYTE, MAX_LEDGER_FILE_MEGABYTES } from '@footing/domain/ledger/limits';
import { generateId } from '../../dev/fixtures/builders';
import { CALLABLES } from './callableTable';
import { attemptCall, seedFixture } from './fixture';

const OVERSIZED_LENGTH = 20_000;
const MAX_REFUSAL_LENGTH = 300;
const OVERSIZED_FILE = Buffer.alloc(MAX_LEDGER_FILE_MEGABYTES * BYTES_PER_MEGABYTE + 1).toString('base64');

let fixture;

/** Returns a `[path, request]` for each field at any depth, in which `replaceValue` has replaced that field. */
function listVariants(parent, replaceValue) {
  if (typeof parent !== 'object' || parent === null) {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) =>
    [['', replaceValue(value, key)], ...listVariants(value, replaceValue)].map(([path, newValue]) => [
      `.${key}${path}`,
      Object.assign(Array.isArray(parent) ? [] : {}, parent, { [key]: newValue }),
    ]),
  );
}

function buildWrongType(value) {
  const isPlainObject = value?.constructor === Object;
  return isPlainObject ? [1, 2] : { unexpected: true };
}

function buildOversizedValue(value, key) {
  if (Array.isArray(value)) {
    return Array(OVERSIZED_LENGTH).fill(value[0] ?? {});
  }
  return key === 'fileBase64' ? OVERSIZED_FILE : 'x'.repeat(OVERSIZED_LENGTH);
}

/** Returns the variants that were accepted, crashed the function, or were quoted back in the refusal. */
async function listMishandledVariants({ name, allowedCallers }, variants) {
  const mishandledVariants = [];
  for (const [path, request] of variants) {
    const { outcome, responseText } = await attemptCall(fixture.users[allowedCallers.at(-1)], name, request);
    const isRefused = ['invalid-request', 'ledger-file-too-large'].includes(outcome);
    if (!isRefused || responseText.length > MAX_REFUSAL_LENGTH) {
      mishandledVariants.push({ path, outcome, responseText: responseText.slice(0, MAX_REFUSAL_LENGTH) });
    }
  }
  return mishandledVariants;
}

beforeAll(async () => {
  fixture = await seedFixture();
  // A repeated start of the fixture's import would return its record without reading the file.
  fixture.ids.importId = generateId();
});

describe.each(CALLABLES)('$name', callable => {
  it('refuses a request or field of the wrong type', async () => {
    const variants = listVariants(callable.buildRequest(fixture.ids), buildWrongType);

    expect(await listMishandledVariants(callable, [['', null], ...variants])).toEqual([]);
  });

  it('refuses an oversized request or field', async () => {
    const variants = listVariants(callable.buildRequest(fixture.ids), buildOversizedValue);

    expect(await listMishandledVariants(callable, [['', buildOversizedValue('')], ...variants])).toEqual([]);
  });
});
