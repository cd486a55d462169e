import { callAs, seedUser } from '../../support/server';

describe('getServerTime', () => {
  it('returns the time at which the server handled the call', async () => {
    const user = await seedUser();
    const startTime = Date.now();

    const { now } = await callAs(user, 'getServerTime');

    expect(now).toBeGreaterThanOrEqual(startTime);
    expect(now).toBeLessThanOrEqual(Date.now());
  });

  it('refuses a caller without an ID token', async () => {
    await expect(callAs(null, 'getServerTime')).rejects.toMatchObject({ code: 'session-expired' });
  });
});
