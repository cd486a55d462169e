import { MINUTE_MS } from '@footing/domain/dates';
import type { PreviewDevice } from '../../browser/PreviewDevice';
import { requestSignInCode } from '../../browser/signIn';
import { buildUser } from '../../fixtures/builders';
import { TEST_LOGINS } from '../../seed/testLogins';
import { fetchMail } from '../../services/mailInbox';
import { getFunctionUrl, getServiceUrl } from '../../services/ServiceAddresses';
import { LONG_EMAIL } from '../longValues';
import type { Scene } from '../Scene';

const CODE_LABEL = 'Sign-in code';

function getWrongCode(code: string): string {
  return code === '482000' ? '482001' : '482000';
}

async function relaunchWithRefusedSession(device: PreviewDevice): Promise<void> {
  await device.waitForText('Hello, Maya');
  await device.page.route('**/accounts:lookup*', route =>
    route.fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } }),
  );
  await device.launchApp();
}

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    login: 'signedOut',
    async run({ device, capture }) {
      await device.waitForText('Welcome to Footing');
      await capture();
      await device.fillField('Work e-mail', 'maya@');
      await device.pressControl('Send code');
      await device.waitForText(/^Enter an e-mail address/);
      await capture('invalid');
      await device.fillField('Work e-mail', 'maya@northwind.example');
      await device.pressControl('Send code');
      await device.waitForText(/^No account for this e-mail/);
      await capture('uninvited');
      await device.changeSettings({ isOffline: true });
      await device.pressControl('Send code');
      await device.waitForText(/^You're offline/);
      await capture('offline');
    },
  },
  {
    name: 'code',
    login: 'signedOut',
    async run({ device, capture }) {
      const code = await requestSignInCode(device, TEST_LOGINS.client.email);
      await device.fillField(CODE_LABEL, '482');
      await capture();
      await device.fillField(CODE_LABEL, getWrongCode(code));
      await device.waitForText(/4 tries left/);
      await capture('wrong');
      await device.changeSettings({ isOffline: true });
      await device.page.clock.setSystemTime(Date.now() + MINUTE_MS);
      await device.fillField(CODE_LABEL, code);
      await device.waitForText('Resend code');
      await capture('offline');
      await device.changeSettings({ isOffline: false });
      await device.holdRequests({ callable: 'verifyCode' });
      await device.pressControl('Retry');
      await device.waitForText('Signing you in…');
      await capture('verifying');
    },
  },
  {
    name: 'session-expired',
    login: 'client',
    async run({ device, capture }) {
      await relaunchWithRefusedSession(device);
      await device.waitForText('Your session ended');
      await capture();
    },
  },
  {
    name: 'account-deleted',
    login: 'client',
    async run({ device, capture }) {
      await device.page.route(getFunctionUrl(device.addresses, 'getAccountStatus'), route =>
        route.fulfill({ json: { result: { isDeleted: true } } }),
      );
      await relaunchWithRefusedSession(device);
      await device.waitForText('This account was deleted');
      await capture();
    },
  },
  {
    name: 'mail',
    login: 'signedOut',
    async run({ device, capture }) {
      const { email } = TEST_LOGINS.client;
      await requestSignInCode(device, email);
      const mail = (await fetchMail(device.addresses, email)).at(-1);
      await device.page.goto(`${getServiceUrl(device.addresses, 'mailInbox')}/api/email/${mail?.id}/html`);
      await capture();
    },
  },
  {
    name: 'locked-long-text',
    login: 'signedOut',
    changeData({ northwind }) {
      northwind.addMember(buildUser({ email: LONG_EMAIL }));
    },
    async run({ device, capture }) {
      const code = await requestSignInCode(device, LONG_EMAIL);
      for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /^Too many wrong codes/]) {
        await device.fillField(CODE_LABEL, getWrongCode(code));
        await device.waitForText(message);
      }
      await capture();
    },
  },
];
