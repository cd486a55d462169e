import { toSafeFileName } from './toSafeFileName';

describe('toSafeFileName', () => {
  it.each([
    ['100% paid.pdf', '100% paid.pdf'],
    ['Bill 3/14.pdf', 'Bill 3_14.pdf'],
    ['..', '_.'],
    ['', '_'],
  ])('turns "%s" into "%s"', (fileName, expectedName) => {
    expect(toSafeFileName(fileName)).toBe(expectedName);
  });

  it('shortens a name to 255 bytes and keeps its extension', () => {
    expect(toSafeFileName(`${'領'.repeat(200)}.pdf`)).toBe(`${'領'.repeat(83)}.pdf`);
  });
});
