import { splitIntoLinks } from './splitIntoLinks';

describe('splitIntoLinks', () => {
  it.each([
    ['See https://irs.gov/w9?year=2026.', ['https://irs.gov/w9?year=2026']],
    ['(www.example.com)', ['https://www.example.com']],
    ['Write to dana@example.com', ['mailto:dana@example.com']],
    ['I sent receipts.zip', []],
    ['file:///etc/hosts and footing://open', []],
  ])('finds the links of %p', (text, expectedUrls) => {
    expect(splitIntoLinks(text).flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
  });

  it('keeps every character', () => {
    const text = 'Café:\r\n https://example.com/a_(b), then me@example.com!';

    expect(
      splitIntoLinks(text)
        .map(segment => segment.text)
        .join(''),
    ).toBe(text);
  });
});
