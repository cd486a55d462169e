import hermesMissingApis from './hermesMissingApis.json';

export interface BundleModule {
  /** Relative to the project directory. */
  sourcePath: string;
  /** Minified, so it has no comments and no local variable that is named like a global. */
  code: string;
}

const MISSING_API_PATTERNS = [
  ...hermesMissingApis.globals.map(name => ({ name, pattern: new RegExp(`(?<![\\w$.])${name}[.(]`) })),
  ...hermesMissingApis.staticMembers.map(name => ({
    name,
    pattern: new RegExp(`\\b${name.replace('.', '\\.')}\\b`),
  })),
  ...hermesMissingApis.methods.map(name => ({ name, pattern: new RegExp(`\\.${name}\\(`) })),
  { name: "i18next's list or relativetime format", pattern: /\{\{\w+, *(list|relativetime)\b/ },
];

/** Uses that cannot throw on Hermes. Read the library's source before adding one. */
const SAFE_API_USES: Record<string, string[]> = {
  // Guarded by a `typeof` check.
  '@firebase/app': ['FinalizationRegistry'],
  // Temporal is guarded by a `typeof` check. Only the persistent cache, which is off, opens indexedDB.
  '@firebase/firestore': ['Temporal', 'indexedDB'],
  // Only in generateSHA256Hash, which Auth, Firestore and Functions never call.
  '@firebase/util': ['crypto'],
  // Only in the text of an error message.
  '@noble/hashes': ['crypto'],
  // Locale is inside a `try`, PluralRules has a polyfill, and no translation uses the other two formats.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.PluralRules', 'Intl.RelativeTimeFormat'],
  // Firebase calls it only after isIndexedDBAvailable().
  idb: ['indexedDB'],
  // The polyfill itself.
  'intl-pluralrules': ['Intl.PluralRules'],
  // Guarded by a `typeof` check.
  'react-hook-form': ['crypto'],
};

/** Returns the npm package of `sourcePath`, or its top-level directory for the project's own code. */
function getPackageName(sourcePath: string): string {
  const packagePath = sourcePath.replace(/.*node_modules\//, '');
  return packagePath.split('/', packagePath.startsWith('@') ? 2 : 1).join('/');
}

export function findDevelopmentSources(modules: BundleModule[]): string[] {
  return modules.map(({ sourcePath }) => sourcePath).filter(sourcePath => /^(dev|tests)\//.test(sourcePath));
}

export function findMissingApiUses(modules: BundleModule[]): string[] {
  return modules.flatMap(({ sourcePath, code }) => {
    const safeNames = SAFE_API_USES[getPackageName(sourcePath)] ?? [];
    return MISSING_API_PATTERNS.filter(
      ({ name, pattern }) => !safeNames.includes(name) && pattern.test(code),
    ).map(({ name }) => `${name} in ${sourcePath}`);
  });
}

/** Largest first. */
export function getPackageSizes(modules: BundleModule[]): { packageName: string; sizeBytes: number }[] {
  const sizeByPackage = new Map<string, number>();
  for (const { sourcePath, code } of modules) {
    const packageName = getPackageName(sourcePath);
    sizeByPackage.set(packageName, (sizeByPackage.get(packageName) ?? 0) + Buffer.byteLength(code));
  }
  return Array.from(sizeByPackage, ([packageName, sizeBytes]) => ({ packageName, sizeBytes })).sort(
    (first, second) => second.sizeBytes - first.sizeBytes,
  );
}
