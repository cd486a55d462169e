import type { FileChooser, Locator, Page } from 'playwright-core';
import type { DeviceSettings } from '../preview/deviceSettings';
import { getFunctionUrl, getServiceUrl, type ServiceAddresses } from '../services/ServiceAddresses';
import { CONTROL_ROLES, getByRoles } from './controlRoles';
import { waitForStablePage } from './waitForStablePage';

/** How long a finger stays down. Without it, the page handles the press only after the release. */
const TAP_DURATION_MS = 80;

type Text = string | RegExp;

/** A service, or one callable of the functions. */
export type RequestTarget = 'firestore' | 'functions' | 'objectStore' | { callable: string };

function toPrefixPattern(name: Text): RegExp {
  return typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}`) : name;
}

/** Operates one phone of the preview as its user would. Locators search the topmost modal, if one is open. */
export class PreviewDevice {
  readonly page: Page;
  readonly addresses: ServiceAddresses;
  readonly uncaughtErrors: Error[] = [];
  readonly consoleErrors: string[] = [];

  constructor(page: Page, addresses: ServiceAddresses) {
    this.page = page;
    this.addresses = addresses;
    page.on('pageerror', error => this.uncaughtErrors.push(error));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Starts or restarts the app, optionally from a `footing://` link. */
  async launchApp(link?: string): Promise<void> {
    await this.page.goto(link ? `/device.html?link=${encodeURIComponent(link)}` : '/device.html');
  }

  /** A string matches the whole text of an element. */
  getText(text: Text): Locator {
    // An inactive tab is transparent and aria-hidden, which Playwright counts as visible.
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements).filter({ visible: true });
  }

  /** A string matches the start of the accessible name of a button, tab, link, switch or option. */
  getControl(name: Text): Locator {
    return this.findControls(toPrefixPattern(name));
  }

  /** A string matches the start of the field's label. */
  getField(label: Text): Locator {
    const labelledElements = this.getTopLayer().getByLabel(toPrefixPattern(label));
    return labelledElements.and(this.page.locator('input, textarea')).filter({ visible: true });
  }

  async waitForText(text: Text): Promise<void> {
    await this.getText(text).first().waitFor();
  }

  /** Presses the first match of `getControl`, or a control with exactly that name if there is one. */
  async pressControl(name: Text): Promise<void> {
    await this.getControl(name).first().waitFor();
    const exactMatches = this.findControls(name);
    await ((await exactMatches.count()) > 0 ? exactMatches : this.getControl(name))
      .first()
      .click({ delay: TAP_DURATION_MS });
  }

  async pressText(text: Text): Promise<void> {
    await this.getTopLayer().locator(this.getText(text)).first().click({ delay: TAP_DURATION_MS });
  }

  /** Presses a tab of the tab bar or of a segmented control. */
  async pressTab(name: Text): Promise<void> {
    await this.getControl(name).and(this.page.getByRole('tab')).last().click({ delay: TAP_DURATION_MS });
  }

  async fillField(label: Text, value: string): Promise<void> {
    await this.getField(label).first().fill(value);
  }

  async scrollToText(text: Text): Promise<void> {
    await this.getText(text)
      .first()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  }

  /** Presses the control that opens a picker, and picks `files`: paths, or the results of sampleFiles.ts. */
  async pickFiles(controlName: Text, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(controlName),
    ]);
    await chooser.setFiles(files);
  }

  async changeSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(settings => window.previewDevice.changeSettings(settings), changes);
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.previewDevice.openLink(link), url);
  }

  /** Leaves new requests to `target` unanswered, so that a loading state stays on screen. */
  async holdRequests(target: RequestTarget): Promise<void> {
    await this.page.route(this.getUrlPattern(target), () => undefined);
  }

  /** Fails new requests to `target` with a network error, while the phone still reports a connection. */
  async failRequests(target: RequestTarget): Promise<void> {
    await this.page.route(this.getUrlPattern(target), route => route.abort());
  }

  /** Ends `holdRequests` and `failRequests`. */
  async releaseRequests(): Promise<void> {
    await this.page.unrouteAll();
  }

  /** Waits for fonts, images and animations, and then for `quietMs` without a change on screen. */
  async waitUntilStable(quietMs = 300): Promise<void> {
    await this.page.evaluate(waitForStablePage, quietMs);
  }

  private getTopLayer(): Locator {
    return this.page.locator('body, [aria-modal="true"]:visible').last();
  }

  private findControls(name: Text): Locator {
    return getByRoles(this.getTopLayer(), CONTROL_ROLES, name);
  }

  private getUrlPattern(target: RequestTarget): string {
    return typeof target === 'string'
      ? `${getServiceUrl(this.addresses, target)}/**`
      : getFunctionUrl(this.addresses, target.callable);
  }
}
