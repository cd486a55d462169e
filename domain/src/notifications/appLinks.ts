import { RECORD_ID_PATTERN } from '../records/types';

/** Both native projects register this scheme. */
export const APP_SCHEME_URL = 'footing://open';

const COMPANY_SCREENS = ['home', 'todos', 'transactions', 'documents', 'messages'] as const;
const RECORD_SCREENS = ['todo', 'transaction', 'document'] as const;

export type CompanyScreen = (typeof COMPANY_SCREENS)[number];
export type RecordScreen = (typeof RECORD_SCREENS)[number];

/** The screen that lists a collection has that collection's name. */
export const RECORD_SCREEN_COLLECTIONS = {
  todo: 'todos',
  transaction: 'transactions',
  document: 'documents',
} as const;

export type RecordTarget = { companyId: string; screen: RecordScreen; recordId: string };

export type LinkTarget = RecordTarget | { companyId: string; screen: CompanyScreen; recordId?: undefined };

/** A link without a target only opens the app. */
export type ParsedLink = { isValid: true; target: LinkTarget | null } | { isValid: false };

/** `baseUrl` is `APP_SCHEME_URL`, or the HTTPS address that leads to it. */
export function buildAppLink(baseUrl: string, target: LinkTarget | null): string {
  if (!target) {
    return baseUrl;
  }
  const recordParameter = target.recordId ? `&id=${target.recordId}` : '';
  return `${baseUrl}?company=${target.companyId}&screen=${target.screen}${recordParameter}`;
}

// No valid value needs decoding, and React Native's URLSearchParams throws on a malformed escape.
function readParameter(url: string, name: string): string {
  return new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1] ?? '';
}

/** Ignores unknown parameters, which mail services add for tracking. */
export function parseAppLink(url: string): ParsedLink {
  const companyId = readParameter(url, 'company');
  const screenName = readParameter(url, 'screen');
  const recordId = readParameter(url, 'id');
  if (!companyId && !screenName && !recordId) {
    return { isValid: true, target: null };
  }
  if (!RECORD_ID_PATTERN.test(companyId)) {
    return { isValid: false };
  }
  const companyScreen = COMPANY_SCREENS.find(name => name === screenName);
  if (companyScreen) {
    return { isValid: true, target: { companyId, screen: companyScreen } };
  }
  const recordScreen = RECORD_SCREENS.find(name => name === screenName);
  return recordScreen && RECORD_ID_PATTERN.test(recordId)
    ? { isValid: true, target: { companyId, screen: recordScreen, recordId } }
    : { isValid: false };
}

/** Returns the narrowest screen that leads to all of `targets`, or null if they span several companies. */
export function findCommonTarget(targets: LinkTarget[]): LinkTarget | null {
  const [first] = targets;
  if (!first || targets.some(({ companyId }) => companyId !== first.companyId)) {
    return null;
  }
  if (targets.every(({ screen, recordId }) => screen === first.screen && recordId === first.recordId)) {
    return first;
  }
  const isOneList = first.recordId !== undefined && targets.every(({ screen }) => screen === first.screen);
  return { companyId: first.companyId, screen: isOneList ? RECORD_SCREEN_COLLECTIONS[first.screen] : 'home' };
}
