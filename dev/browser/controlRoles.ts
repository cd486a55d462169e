import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

export const CONTROL_ROLES = [
  'button',
  'tab',
  'link',
  'radio',
  'checkbox',
  'switch',
  'menuitem',
  'combobox',
] as const;

/** A string matches the whole accessible name. */
export function getByRoles(scope: Page | Locator, roles: readonly Role[], name?: string | RegExp): Locator {
  const locators = roles.map(role => scope.getByRole(role, { name, exact: true }));
  return locators.reduce((union, locator) => union.or(locator));
}
