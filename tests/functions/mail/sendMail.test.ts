import { buildUser } from '../../../dev/fixtures/builders';
import { sendMail } from '../../../functions/src/mail/sendMail';
import { waitForMail } from '../../support/server';
import { runWithRefusingSmtpServer } from './runWithRefusingSmtpServer';

jest.mock('firebase-functions/logger');

const CONTENT = { subject: 'Café Métro', heading: 'Hello', blocks: [{ type: 'paragraph', text: '2 < 3' }] };

describe('sendMail', () => {
  it('delivers text and HTML from the configured sender and firm', async () => {
    const user = buildUser();

    await sendMail(user, CONTENT);

    expect(await waitForMail(user.email)).toMatchObject({
      from: [{ address: 'no-reply@footing.test' }],
      subject: 'Café Métro',
      text: expect.stringContaining('2 < 3\n\nSent by Alder & Finch'),
      html: expect.stringContaining('2 &lt; 3'),
    });
  });

  it('keeps a name with address syntax as the name of one recipient', async () => {
    const user = buildUser({ displayName: 'Chen, Maya" <other@footing.test>, "x' });

    await sendMail(user, CONTENT);

    expect((await waitForMail(user.email)).to).toEqual([{ name: user.displayName, address: user.email }]);
  });

  it('adds no header for a line break in the name or the subject', async () => {
    const text = 'Maya\r\nX-Injected: yes';
    const user = buildUser({ displayName: text });

    await sendMail(user, { ...CONTENT, subject: text });

    expect((await waitForMail(user.email)).headers).not.toHaveProperty('x-injected');
  });

  it('reports a refusal by its codes, without the address or the credentials', async () => {
    await expect(runWithRefusingSmtpServer(() => sendMail(buildUser(), CONTENT))).rejects.toMatchObject({
      code: 'mail-failed',
      message: 'Sending through SMTP_URL failed with code=EPROTOCOL, responseCode=554',
    });
  });
});
