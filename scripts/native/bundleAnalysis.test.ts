import { findDevelopmentSources, findMissingApiUses, getPackageSizes } from './bundleAnalysis';

describe('findDevelopmentSources', () => {
  it('reports a module from dev/', () => {
    expect(findDevelopmentSources([{ sourcePath: 'dev/phone/index.js', code: '' }])).toEqual([
      'dev/phone/index.js',
    ]);
  });

  it("ignores a library's own dev directory", () => {
    expect(findDevelopmentSources([{ sourcePath: 'node_modules/library/dev/index.js', code: '' }])).toEqual(
      [],
    );
  });
});

describe('findMissingApiUses', () => {
  it.each([
    ['crypto', 'return crypto.randomUUID()'],
    ['Intl.ListFormat', 'new Intl.ListFormat(e)'],
    ["i18next's list or relativetime format", "readBy:'Read by {{names, list}}'"],
    ['toSorted', 'e.toSorted(t)'],
  ])('reports %s', (name, code) => {
    expect(findMissingApiUses([{ sourcePath: 'src/App.tsx', code }])).toEqual([`${name} in src/App.tsx`]);
  });

  it('ignores a longer name that ends in a missing global', () => {
    expect(findMissingApiUses([{ sourcePath: 'src/App.tsx', code: 'ArrayBuffer.isView(e)' }])).toEqual([]);
  });
});

describe('getPackageSizes', () => {
  it('sums the modules of each package, largest first', () => {
    const sizes = getPackageSizes([
      { sourcePath: 'src/App.tsx', code: '123' },
      { sourcePath: 'node_modules/@firebase/app/index.js', code: '12' },
      { sourcePath: 'node_modules/firebase/node_modules/@firebase/app/logger.js', code: '12' },
    ]);

    expect(sizes).toEqual([
      { packageName: '@firebase/app', sizeBytes: 4 },
      { packageName: 'src', sizeBytes: 3 },
    ]);
  });
});
