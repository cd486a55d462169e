import { readFile } from 'node:fs/promises';
import { openSignedInDevice } from '../../dev/browser/signIn';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../../dev/browser/startPreviewBrowser';
import { drawPdf } from '../../dev/seed/sampleFiles';
import { seedCompany } from '../support/seed';
import { setUpPreviewBrowser } from './setUpPreviewBrowser';

const DESKTOP_VIEWPORT = { width: 1280, height: 1000 };

const getPreview = setUpPreviewBrowser();

async function openPreviewPage(viewport) {
  const page = await getPreview().context.newPage();
  await page.setViewportSize(viewport);
  await page.goto('/');
  const phone = page.locator('iframe');
  const app = phone.contentFrame();
  await app.getByText('Welcome to Footing').waitFor();
  return { phone, app, panel: page.getByRole('complementary') };
}

describe('the preview page', () => {
  it('shows the app at phone size beside the panel in a wide window', async () => {
    const { phone, panel } = await openPreviewPage(DESKTOP_VIEWPORT);

    const phoneBox = await phone.boundingBox();
    const loginBox = await panel.getByRole('button', { name: /^client@footing.test/ }).boundingBox();

    expect(phoneBox).toMatchObject(PHONE_VIEWPORT);
    expect(loginBox.x).toBeGreaterThan(phoneBox.x + phoneBox.width);
  });

  it('fills a narrow window with the app', async () => {
    const { phone, panel } = await openPreviewPage(SMALL_PHONE_VIEWPORT);

    expect(await phone.boundingBox()).toEqual({ x: 0, y: 0, ...SMALL_PHONE_VIEWPORT });
    expect(await panel.isVisible()).toBe(false);
  });

  it('disconnects the app when the Offline switch is on', async () => {
    const { client } = await seedCompany();
    const { app, panel } = await openPreviewPage(DESKTOP_VIEWPORT);

    await panel.getByRole('switch', { name: 'Offline' }).click();
    await app.getByRole('textbox', { name: 'Work e-mail' }).fill(client.email);
    await app.getByRole('button', { name: 'Send code' }).click();

    expect(await app.getByRole('alert').textContent()).toMatch(/connection/);
  });

  it('starts a second tab signed out while the first is signed in', async () => {
    const { client } = await seedCompany();
    await openSignedInDevice(getPreview(), client.email);

    const { app } = await openPreviewPage(DESKTOP_VIEWPORT);

    expect(await app.getByRole('textbox', { name: 'Work e-mail' }).inputValue()).toBe('');
  });
});

describe('a document request', () => {
  it('is completed with the bytes that the client attached offline before a restart', async () => {
    const { accountant, client } = await seedCompany({ accountant: { displayName: 'Dana Okafor' } });
    const pdf = await drawPdf('W-9 Lumen Design.pdf', 'Taxpayer identification (W-9)');

    const accountantDevice = await openSignedInDevice(getPreview(), accountant.email);
    await accountantDevice.pressTab('To-dos');
    await accountantDevice.pressControl('New to-do');
    await accountantDevice.fillField('Title', 'Upload 2023 W-9s');
    await accountantDevice.pressControl('Create to-do');

    const clientDevice = await openSignedInDevice(getPreview(), client.email);
    await clientDevice.pressControl('Upload 2023 W-9s');
    await clientDevice.changeSettings({ isOffline: true });
    await clientDevice.pressControl('Attach file');
    await clientDevice.pickFiles('Files', pdf);
    await clientDevice.waitForText(pdf.name);
    await clientDevice.fillField('Add a comment', 'Here is the last one.');
    await clientDevice.pressControl('Send comment');
    await clientDevice.pressControl('Mark as submitted');
    await clientDevice.waitForText('Marked as submitted');

    await clientDevice.launchApp();
    await clientDevice.waitForText(/^Offline/);
    await clientDevice.changeSettings({ isOffline: false });

    await accountantDevice.pressControl('Upload 2023 W-9s');
    await accountantDevice.waitForText('Here is the last one.');
    await accountantDevice.waitForText(/^Status changed to Submitted by Maya Chen/);
    await accountantDevice.pressText(pdf.name);
    await accountantDevice.page.getByRole('document').locator('canvas').waitFor();
    const [download] = await Promise.all([
      accountantDevice.page.waitForEvent('download'),
      accountantDevice.pressControl('Share'),
    ]);
    expect(await readFile(await download.path())).toEqual(pdf.buffer);

    await accountantDevice.pressControl('Back');
    await accountantDevice.pressControl('Mark complete');
    await clientDevice.waitForText("You're all caught up.");
    await clientDevice.pressTab('To-dos');
    await clientDevice.pressTab('Completed');
    await clientDevice.waitForText('Upload 2023 W-9s');
  });
});
