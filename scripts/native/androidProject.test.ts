import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import appManifest from '../../app.json';
import packageLock from '../../package-lock.json';

const MAIN_DIRECTORY = 'android/app/src/main';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});
const readXml = filePath => xmlParser.parse(readFileSync(filePath, 'utf8'));

const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

describe('Android project', () => {
  it('requests only the permissions that the app uses', () => {
    const requestedNames = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name);

    expect(requestedNames).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]);
  });

  it('either requests or removes every permission that a library declares', () => {
    const libraryPermissionNames = Object.keys(packageLock.packages)
      .map(packageDirectory => `./${packageDirectory}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [])
      .map(({ name }) => name);

    expect(libraryPermissionNames).not.toEqual([]);
    expect(manifest['uses-permission'].map(({ name }) => name)).toEqual(
      expect.arrayContaining(libraryPermissionNames),
    );
  });

  it('opens footing links from a browser', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [{ name: 'android.intent.category.DEFAULT' }, { name: 'android.intent.category.BROWSABLE' }],
      data: { scheme: 'footing' },
    });
  });

  it('allows no cleartext traffic', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('false');
  });

  it('disables backups on every Android version', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', sectionName => {
    const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];

    expect(rules[sectionName].exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
    );
  });

  it('shares files only from the temporary directory', () => {
    expect(readXml(`${MAIN_DIRECTORY}/res/xml/share_download_paths.xml`).paths).toEqual({
      'cache-path': { name: 'temporary', path: 'temporary/' },
    });
  });

  it('starts the component that app.json names', () => {
    const mainActivity = readFileSync(`${MAIN_DIRECTORY}/java/app/footing/portal/MainActivity.kt`, 'utf8');

    expect(mainActivity).toContain(`getMainComponentName(): String = "${appManifest.name}"`);
  });

  it.each(['storePassword', 'keyAlias', 'keyPassword'])(
    'takes the signing %s from the environment',
    propertyName => {
      expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(`${propertyName} = System.getenv(`);
    },
  );
});
