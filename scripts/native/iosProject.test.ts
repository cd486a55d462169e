import { readFileSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import appManifest from '../../app.json';

const readIosFile = relativePath => readFileSync(`ios/${relativePath}`, 'utf8');

const infoPlist = plist.parse(readIosFile('Footing/Info.plist'));
const appDelegate = readIosFile('Footing/AppDelegate.swift');
const xcodeProject = readIosFile('Footing.xcodeproj/project.pbxproj');

function getBuildSettingValues(name) {
  return Array.from(xcodeProject.matchAll(new RegExp(`${name} = (.*);`, 'g')), match => match[1]);
}

describe('iOS project', () => {
  it('uses the app id in both configurations', () => {
    expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'app.footing.portal',
      'app.footing.portal',
    ]);
  });

  it('has the version of app.json in both configurations', () => {
    expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([appManifest.version, appManifest.version]);
  });

  it('starts the component that app.json names', () => {
    expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${appManifest.name}"`);
  });

  it('adopts the scene life cycle', () => {
    const [scene] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  });

  it.each(['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'FaceID'])('explains its use of %s', resourceName => {
    expect(infoPlist[`NS${resourceName}UsageDescription`]).toMatch(/^Footing .+\.$/);
  });

  it('installs the handlers of the permissions that the app checks', () => {
    expect(readIosFile('Podfile')).toContain("setup_permissions(['Camera', 'PhotoLibrary'])");
  });

  it('registers the footing scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['footing']);
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('excludes Application Support from backups', () => {
    expect(appDelegate).toMatch(/\.applicationSupportDirectory[^}]+isExcludedFromBackup = true/);
  });

  it('caches no request or response on disk', () => {
    expect(appDelegate).toMatch(/URLCache\.shared = URLCache\(.*diskCapacity: 0\b/);
  });

  it('loads the development entry only in debug builds', () => {
    expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/phone\/index".*\n#else\n.*"jsbundle"/);
  });

  it('copies the privacy manifest into the app', () => {
    expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });

  it('declares no tracking', () => {
    expect(plist.parse(readIosFile('Footing/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });

  it('has an opaque 1024-pixel icon', async () => {
    const metadata = await sharp('ios/Footing/Images.xcassets/AppIcon.appiconset/AppIcon.png').metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
