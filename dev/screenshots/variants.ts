import type { ViewportSize } from 'playwright-core';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../browser/startPreviewBrowser';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
}

/** The variant in which a scene's steps run. */
export const DEFAULT_VARIANT: Variant = { name: 'light-390', colorScheme: 'light', viewport: PHONE_VIEWPORT };

// Neighbors differ in one property, so that each switch renders the app only once.
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: 'dark-390', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE_VIEWPORT },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT },
];

/** `nameList` is comma-separated. Without it, returns every variant. */
export function selectVariants(nameList?: string): Variant[] {
  const knownNames = VARIANTS.map(variant => variant.name);
  const names = nameList?.split(',') ?? knownNames;
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`--variant=${unknownName} is not one of ${knownNames.join(', ')}`);
  }
  return VARIANTS.filter(variant => names.includes(variant.name));
}
