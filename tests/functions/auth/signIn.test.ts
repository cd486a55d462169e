import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@footing/domain/dates';
import { requestCode } from '../../../functions/src/auth/requestCode';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import {
  callAs,
  listMail,
  readRecord,
  readSignInCode,
  seedAdmin,
  seedCompany,
  seedUser,
  updateRecord,
  waitForMail,
  waitUntil,
} from '../../support/server';
import { runWithRefusingSmtpServer } from '../mail/runWithRefusingSmtpServer';

jest.mock('firebase-functions/logger');

function sendCode(email) {
  return callAs(null, 'requestCode', { email });
}

function enterCode(email, code) {
  return callAs(null, 'verifyCode', { email, code });
}

/** Returns a code that differs from `code` for every `offset` from 1 to 999,999. */
function getWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

async function seedOutstandingCode() {
  const { id: userId, email } = await seedAdmin();
  await sendCode(email);
  return { userId, email, code: await readSignInCode(email) };
}

function endResendDelay(userId) {
  return updateRecord('signInCodes', userId, { requestedAt: [Date.now() - MINUTE_MS] });
}

function waitForMailCount(email, count) {
  return waitUntil(async () => (await listMail(email)).length === count);
}

async function signIn({ email }) {
  await sendCode(email);
  return enterCode(email, await readSignInCode(email));
}

describe('requestCode', () => {
  it('mails the same 6-digit code in the subject, the text and the HTML', async () => {
    const { email, code } = await seedOutstandingCode();
    const containingCode = expect.stringContaining(code);

    expect(await waitForMail(email)).toMatchObject({
      subject: containingCode,
      text: containingCode,
      html: containingCode,
    });
  });

  it('accepts an address with capitals and surrounding spaces', async () => {
    const { email } = await seedAdmin();

    await sendCode(` ${email.toUpperCase()} `);

    expect(await readSignInCode(email)).toMatch(/^\d{6}$/);
  });

  it('stores neither the code, its unkeyed hash nor the address', async () => {
    const { userId, email, code } = await seedOutstandingCode();

    const storedText = JSON.stringify(await readRecord('signInCodes', userId));

    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(storedText).not.toContain(createHash('sha256').update(`${userId}:${code}`).digest('hex'));
    expect(storedText).not.toContain(email);
  });

  it('refuses an unknown address', async () => {
    await expect(sendCode('nobody@footing.test')).rejects.toMatchObject({ code: 'email-not-invited' });
  });

  it('refuses an accountant without a membership', async () => {
    const { email } = await seedUser({ role: 'accountant' });

    await expect(sendCode(email)).rejects.toMatchObject({ code: 'email-not-invited' });
  });

  it.each([undefined, 'maya', 'a@footing.test, b@footing.test', { $ne: '' }])(
    'refuses email=%j',
    async email => {
      await expect(sendCode(email)).rejects.toMatchObject({ code: 'invalid-request' });
    },
  );

  it('returns the remaining delay within 60 seconds', async () => {
    const { userId, email } = await seedOutstandingCode();
    await updateRecord('signInCodes', userId, { requestedAt: [Date.now() - 10_000] });

    const { resendDelaySeconds } = await requestCode.run({ data: { email } });

    expect(resendDelaySeconds).toBeLessThanOrEqual(50);
  });

  it('sends one mail for 10 parallel requests', async () => {
    const { email } = await seedAdmin();

    await Promise.all(Array.from({ length: 10 }, () => requestCode.run({ data: { email } })));

    await waitForMail(email);
    expect(await listMail(email)).toHaveLength(1);
  });

  it('refuses the 11th request in an hour', async () => {
    const { userId, email } = await seedOutstandingCode();
    await updateRecord('signInCodes', userId, { requestedAt: Array(10).fill(Date.now() - 20 * MINUTE_MS) });

    await expect(sendCode(email)).rejects.toMatchObject({
      code: 'sign-in-rate-limited',
      params: { count: 40 },
    });
  });

  it('sends a code straight after a mail failure', async () => {
    const { email } = await seedAdmin();
    const failedRequest = runWithRefusingSmtpServer(() => requestCode.run({ data: { email } }));
    await expect(failedRequest).rejects.toMatchObject({ details: { code: 'mail-failed' } });

    await sendCode(email);

    await expect(enterCode(email, await readSignInCode(email))).resolves.toHaveProperty('customToken');
  });
});

describe('verifyCode', () => {
  it("returns a token for the user's id", async () => {
    const { client } = await seedCompany();

    const { customToken } = await signIn(client);

    expect(JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid).toBe(client.id);
  });

  it('accepts a code typed with spaces', async () => {
    const { email, code } = await seedOutstandingCode();

    await expect(enterCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)).resolves.toHaveProperty(
      'customToken',
    );
  });

  it('sets firstSignedInAt and acceptedAt at the first sign-in', async () => {
    const { company, client } = await seedCompany({ client: { firstSignedInAt: null } });

    await signIn(client);

    const { firstSignedInAt } = await readRecord('users', client.id);
    expect(firstSignedInAt).toEqual(expect.any(Number));
    expect(await readRecord('memberships', `${company.id}_${client.id}`)).toMatchObject({
      acceptedAt: firstSignedInAt,
    });
  });

  it('keeps firstSignedInAt at a later sign-in', async () => {
    const admin = await seedAdmin({ firstSignedInAt: 1000 });

    await signIn(admin);

    expect(await readRecord('users', admin.id)).toMatchObject({ firstSignedInAt: 1000 });
  });

  it('refuses a member who was removed after the code was sent', async () => {
    const { company, client } = await seedCompany();
    await sendCode(client.email);
    await updateRecord('memberships', `${company.id}_${client.id}`, { removedAt: Date.now() });

    const attempt = enterCode(client.email, await readSignInCode(client.email));

    await expect(attempt).rejects.toMatchObject({ code: 'email-not-invited' });
  });

  it('refuses an expired code', async () => {
    const { userId, email, code } = await seedOutstandingCode();
    await updateRecord('signInCodes', userId, { 'code.expiresAt': Date.now() });

    await expect(enterCode(email, code)).rejects.toMatchObject({ code: 'sign-in-code-expired' });
  });

  it('keeps counting failures after a new code has replaced the previous one', async () => {
    const { userId, email, code } = await seedOutstandingCode();
    await expect(enterCode(email, getWrongCode(code))).rejects.toMatchObject({ params: { count: 4 } });
    await endResendDelay(userId);
    await sendCode(email);

    await expect(enterCode(email, code)).rejects.toMatchObject({
      code: 'sign-in-code-wrong',
      params: { count: 3 },
    });
  });

  it('refuses the correct code for 15 minutes after five failures', async () => {
    const { email, code } = await seedOutstandingCode();
    await Promise.allSettled([1, 2, 3, 4, 5].map(offset => enterCode(email, getWrongCode(code, offset))));

    await expect(enterCode(email, code)).rejects.toMatchObject({
      code: 'sign-in-locked',
      params: { count: 15 },
    });
  });

  it('counts exactly five of 20 parallel guesses', async () => {
    const { email, code } = await seedOutstandingCode();
    const guesses = Array.from({ length: 20 }, (_, index) => getWrongCode(code, index + 1));

    const results = await Promise.allSettled(
      guesses.map(guess => verifyCode.run({ data: { email, code: guess } })),
    );

    expect(
      results.map(({ reason: { details } }) => `${details.code} ${details.params.count}`).sort(),
    ).toEqual([
      ...[1, 2, 3, 4].map(count => `sign-in-code-wrong ${count}`),
      ...Array(16).fill('sign-in-locked 15'),
    ]);
  });

  it('accepts a code once, also in parallel', async () => {
    const { email, code } = await seedOutstandingCode();

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => verifyCode.run({ data: { email, code } })),
    );

    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  it('clears the resend delay', async () => {
    const { email, code } = await seedOutstandingCode();
    await enterCode(email, code);

    await sendCode(email);

    await expect(waitForMailCount(email, 2)).resolves.toBe(true);
  });
});
