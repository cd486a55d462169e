import type { MailLink } from '../mail/types';
import { findSetting } from './settings';

const PLATFORMS = [
  { settingName: 'IOS_INSTALL_URL', text: 'Footing for iPhone', detail: 'Install on iOS' },
  { settingName: 'ANDROID_INSTALL_URL', text: 'Footing for Android', detail: 'Install on Android' },
] as const;

/** Returns a link for each platform on which the operator has published the app. */
export function listInstallLinks(): MailLink[] {
  return PLATFORMS.flatMap(({ settingName, text, detail }) => {
    const url = findSetting(settingName);
    return url ? [{ text, detail, url }] : [];
  });
}
