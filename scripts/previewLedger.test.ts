import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'footing-ledger-'));
const filePath = path.join(directory, 'card.csv');

function runPreview(...options) {
  const scriptPath = path.join(__dirname, 'previewLedger.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, filePath, ...options], {
    encoding: 'utf8',
  });
}

beforeAll(() => writeFileSync(filePath, '03/04/2026,Cafe,4.50\n'));
afterAll(() => rmSync(directory, { recursive: true }));

describe('ledger:preview', () => {
  it('names the option and values that answer each ambiguity', () => {
    expect(JSON.parse(runPreview().stdout).ambiguities).toMatchObject([
      { kind: 'noHeader', option: '--columns', values: ['date=1,payee=2,amount=3'] },
      { kind: 'dateOrder', option: '--date-order', values: ['month-first', 'day-first'] },
      { kind: 'signConvention', option: '--sign-convention', values: ['standard', 'reversed'] },
    ]);
  });

  it('prints the totals that the options decide', () => {
    const { stdout } = runPreview(
      '--columns=date=1,payee=2,amount=3',
      '--date-order=day-first',
      '--sign-convention=reversed',
    );

    expect(JSON.parse(stdout)).toEqual({
      rowCount: 1,
      inflowCents: 0,
      outflowCents: -450,
      minDate: '2026-04-03',
      maxDate: '2026-04-03',
      ambiguities: [],
      rowErrors: [],
      transactions: [expect.objectContaining({ payee: 'Cafe' })],
    });
  });

  it('exits with status 1 and names the valid values for an invalid option', () => {
    expect(runPreview('--date-order=us')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('month-first'),
    });
  });
});
