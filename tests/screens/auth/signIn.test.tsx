import { act, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { MINUTE_MS } from '@footing/domain/dates';
import { hashSignInCode } from '../../../functions/src/auth/hashSignInCode';
import { addEmailBreakPoints } from '../../../src/utils/addEmailBreakPoints';
import { launchAs, pressButton, pressTab, pressText, restartApp, typeText } from '../../support/app';
import { readSignInCode, seedCompany, updateRecord } from '../../support/server';
import {
  launchSignedOut,
  requestSignInCode,
  signInWithEmailedCode,
  submitEmail,
} from '../../support/signInSteps';

const OFFLINE_MESSAGE = "You're offline. Check your connection and try again.";
const originalFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = originalFetch;
});

/** Passes the next request whose URL contains `urlPart` to `handleRequest`, with the function that sends it. */
function interceptRequest(urlPart, handleRequest) {
  globalThis.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (!String(url).includes(urlPart)) {
      return sendRequest();
    }
    globalThis.fetch = originalFetch;
    return handleRequest(sendRequest);
  };
}

/** Resolves once the server has answered the callable, with a function that hands the answer to the app. */
function holdResponse(callableName) {
  return new Promise(resolveHeld => {
    interceptRequest(callableName, async sendRequest => {
      const response = await sendRequest();
      const body = await response.json();
      await new Promise(resume => resolveHeld(() => act(async () => resume())));
      return { status: response.status, json: async () => body };
    });
  });
}

/** Opens code entry for a new client, and replaces their random code with 012345. */
async function openCodeEntry(signInState = {}) {
  const { client } = await seedCompany();
  const device = await launchSignedOut();
  await requestSignInCode(client.email);
  await updateRecord('signInCodes', client.id, {
    'code.hash': hashSignInCode(client.id, '012345'),
    ...signInState,
  });
  return { client, device };
}

function findGreeting(firstName = 'Maya') {
  return screen.findByText(`Hello, ${firstName}`);
}

describe('Sign-in', () => {
  it('shows a malformed address under its field', async () => {
    await launchSignedOut();

    await submitEmail('maya@');

    expect(await screen.findByText('Enter an e-mail address like name@company.com.')).toBeOnTheScreen();
  });

  it('explains an uninvited address and keeps it in the field', async () => {
    await launchSignedOut();

    await submitEmail('nobody@footing.test');

    await screen.findByText('No account for this e-mail. Ask your accounting team for an invitation.');
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('nobody@footing.test');
  });

  it('sends the code on a retry after the network was down', async () => {
    const { client } = await seedCompany();
    const device = await launchSignedOut();
    device.network.setReachable(false);
    await submitEmail(` ${client.email.toUpperCase()} `);
    await screen.findByText(OFFLINE_MESSAGE);

    device.network.setReachable(true);
    await pressButton('Send code');

    expect(await screen.findByText(addEmailBreakPoints(client.email))).toBeOnTheScreen();
  });

  it('leads to code entry with the countdown after a second request within 60 seconds', async () => {
    await openCodeEntry();
    await pressButton('Back');

    await pressButton('Send code');

    expect(await screen.findByText(/^Resend code in \d:\d\d$/)).toBeOnTheScreen();
  });

  it('says that the mail could not be sent', async () => {
    await launchSignedOut();
    const error = { status: 'FAILED_PRECONDITION', details: { code: 'mail-failed', params: {} } };
    interceptRequest('requestCode', async () => Response.json({ error }, { status: 400 }));

    await submitEmail('maya@footing.test');

    expect(await screen.findByText("We couldn't send the e-mail. Try again in a moment.")).toBeOnTheScreen();
  });

  it('opens the privacy policy', async () => {
    const device = await launchSignedOut();

    await pressButton('Privacy policy');

    expect(device.links.openedUrls).toEqual(['https://footing.test/privacy']);
  });

  it('says that unsent work is kept after the session expired', async () => {
    const device = await launchAs((await seedCompany()).client);

    device.keychain.clear();
    await restartApp(device);

    expect(await screen.findByText(/^Anything waiting to send is still on this phone/)).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it.each(['012345 ', ' 012345', '012 345'])('signs in when the code is pasted as %j', async text => {
    await openCodeEntry();

    await typeText('Sign-in code', text);

    expect(await findGreeting()).toBeOnTheScreen();
  });

  it('replaces typed digits with a code that is pasted after them', async () => {
    await openCodeEntry();
    await typeText('Sign-in code', '01');

    await typeText('Sign-in code', '01012345');

    expect(await findGreeting()).toBeOnTheScreen();
  });

  it.each([
    ["That code didn't match. 4 tries left.", {}],
    ["That code didn't match. 1 try left.", { failedAttemptCount: 3 }],
    ['Too many wrong codes. Ask for a new code in 15 minutes.', { failedAttemptCount: 4 }],
    ['That code has expired or was already used. Ask for a new one.', { 'code.expiresAt': 1000 }],
  ])('clears a refused code and says: %s', async (message, signInState) => {
    await openCodeEntry(signInState);

    await typeText('Sign-in code', '999999');

    await screen.findByText(message);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('counts down the lockout before it offers another code', async () => {
    await openCodeEntry({ failedAttemptCount: 4 });

    await typeText('Sign-in code', '999999');

    expect(await screen.findByText(/^Resend code in (15:00|14:\d\d)$/)).toBeOnTheScreen();
  });

  it.each(['verifyCode', 'signInWithCustomToken'])(
    'signs in on Retry after the network failed during %s',
    async requestName => {
      await openCodeEntry();
      interceptRequest(requestName, () => Promise.reject(new TypeError('Network request failed')));
      await typeText('Sign-in code', '012345');
      await screen.findByText(OFFLINE_MESSAGE);

      await pressButton('Retry');

      expect(await findGreeting()).toBeOnTheScreen();
    },
  );

  it('sends a working code after the countdown', async () => {
    const { client, device } = await openCodeEntry({ requestedAt: [] });
    device.clock.offsetMs = MINUTE_MS;

    await pressButton('Resend code');
    await screen.findByText('New code sent');
    await typeText('Sign-in code', await readSignInCode(client.email));

    expect(await findGreeting()).toBeOnTheScreen();
  });

  it('says how long to wait after too many requests', async () => {
    const { device } = await openCodeEntry({ requestedAt: Array(10).fill(Date.now() - 20 * MINUTE_MS) });
    device.clock.offsetMs = MINUTE_MS;

    await pressButton('Resend code');

    expect(
      await screen.findByText(/^Too many codes were sent .* Try again in \d+ minutes/),
    ).toBeOnTheScreen();
  });

  it('starts a session that survives an offline restart', async () => {
    const { device } = await openCodeEntry();
    await typeText('Sign-in code', '012345');
    await screen.findByText("You're all caught up.");

    device.connectivity.setConnected(false);
    await restartApp(device);

    expect(await findGreeting()).toBeOnTheScreen();
  });
});

describe("user A's response arrives after user B has signed in", () => {
  async function signInUserB() {
    const { client } = await seedCompany({ client: { displayName: 'Bruno Silva' } });
    await signInWithEmailedCode(client.email);
    await findGreeting('Bruno');
    await screen.findByText("You're all caught up.");
  }

  it("does not use A's sign-in token", async () => {
    await openCodeEntry();
    const heldResponse = holdResponse('verifyCode');
    await typeText('Sign-in code', '012345');
    const deliverResponse = await heldResponse;
    await pressButton('Back');
    await signInUserB();
    const handleSignIn = jest.fn(sendRequest => sendRequest());
    interceptRequest('signInWithCustomToken', handleSignIn);

    await deliverResponse();

    expect(handleSignIn).not.toHaveBeenCalled();
  });

  it("shows B nothing of A's to-do", async () => {
    const { client } = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
    const device = await launchAs(client);
    await pressText('Send the lease');
    const heldResponse = holdResponse('transitionTodo');
    await pressButton('Mark as submitted');
    const deliverResponse = await heldResponse;
    await signOut(device.dependencies.getFirebase().auth);
    await signInUserB();

    await deliverResponse();
    await pressTab(/^To-dos/);

    expect(await screen.findByText('No open to-dos')).toBeOnTheScreen();
  });
});
