import type { Locator, Page } from 'playwright-core';
import { CONTROL_ROLES, getByRoles } from '../browser/controlRoles';
import { measureTouchTargets } from './measureTouchTargets';

const MIN_TARGET_SIZE = 44;
const AUDITED_ROLES = [...CONTROL_ROLES, 'textbox', 'searchbox'] as const;

// react-native-web gives every enabled Pressable a tab index, whether or not it has a role.
const PRESSABLE_WITHOUT_ROLE = 'div[tabindex="0"]:not([role]):visible';
const HIDDEN_ELEMENT = '[aria-hidden="true"], [aria-hidden="true"] *';
// react-native-element-dropdown wraps its list and each option in touchables that accept no role. The
// options themselves are audited.
const DROPDOWN_LIST = '[data-testid="dropdown flatlist"]';
const DROPDOWN_WRAPPER = `:has(${DROPDOWN_LIST}), ${DROPDOWN_LIST} :has([role="radio"])`;

export interface ControlAudit {
  /** Controls without a role or an accessible name. */
  errors: string[];
  /** Controls whose touch target, with its `hitSlop`, is smaller than 44 points. */
  warnings: string[];
}

function describeElements(locator: Locator): Promise<string[]> {
  return locator.evaluateAll(elements =>
    elements.map(element => {
      const { x, y } = element.getBoundingClientRect();
      const text = element.ariaLabel ?? element.textContent.slice(0, 60);
      return `<${element.localName}> "${text}" at x=${Math.round(x)}, y=${Math.round(y)}`;
    }),
  );
}

/** Checks the controls that are exposed to a screen reader. */
export async function auditControls(page: Page): Promise<ControlAudit> {
  const [withoutRole, withoutName, targets] = await Promise.all([
    describeElements(page.locator(`${PRESSABLE_WITHOUT_ROLE}:not(${HIDDEN_ELEMENT}, ${DROPDOWN_WRAPPER})`)),
    describeElements(getByRoles(page, AUDITED_ROLES, /^$/)),
    getByRoles(page, CONTROL_ROLES).evaluateAll(measureTouchTargets),
  ]);
  return {
    errors: [
      ...withoutRole.map(description => `${description} has no role`),
      ...withoutName.map(description => `${description} has no accessible name`),
    ],
    warnings: targets
      .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
      .map(({ name, width, height }) => `"${name}" has a touch target of ${width}x${height}`),
  };
}
