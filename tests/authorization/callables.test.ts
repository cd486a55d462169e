import { getMembershipId } from '@footing/domain/companies/membership';
import * as deployedFunctions from '../../functions/src';
import { updateRecord } from '../support/server';
import { CALLABLES, CALLERS } from './callableTable';
import { attemptCall, readFixtureData, seedFixture } from './fixture';

const REFUSAL_PATTERN = /^(not-a-member|role-not-allowed|not-the-uploader)$/;

function mapByName(callables, getValue) {
  return Object.fromEntries(callables.map(callable => [callable.name, getValue(callable)]));
}

/** Without a `caller`, each callable is called by the last of its allowed callers. */
async function callEach(callables, { users, ids }, caller = undefined) {
  const results = [];
  for (const { name, allowedCallers, buildRequest } of callables) {
    const currentCaller = caller ?? allowedCallers.at(-1);
    results.push({
      name,
      ...(await attemptCall(users[currentCaller], name, buildRequest(ids, currentCaller))),
    });
  }
  return results;
}

function getOutcomes(results) {
  return mapByName(results, result => result.outcome);
}

it('has a table entry for every deployed callable', () => {
  const deployedNames = Object.keys(deployedFunctions).filter(
    name => deployedFunctions[name].__endpoint.callableTrigger,
  );

  expect(CALLABLES.map(({ name }) => name).sort()).toEqual(deployedNames.sort());
});

describe.each(CALLERS)('the caller %s', caller => {
  const allowedCallables = CALLABLES.filter(({ allowedCallers }) => allowedCallers.includes(caller));
  const deniedCallables = CALLABLES.filter(callable => !allowedCallables.includes(callable));
  let fixture;
  let deniedResults;
  let dataBefore;
  let dataAfter;

  beforeAll(async () => {
    fixture = await seedFixture();
    dataBefore = await readFixtureData(fixture);
    deniedResults = await callEach(deniedCallables, fixture, caller);
    dataAfter = await readFixtureData(fixture);
  });

  it('is refused by every callable that does not list it', () => {
    const expectedCode = caller === 'signedOut' ? 'session-expired' : expect.stringMatching(REFUSAL_PATTERN);

    expect(getOutcomes(deniedResults)).toEqual(mapByName(deniedCallables, () => expectedCode));
  });

  it('changes nothing by a refused call', () => {
    expect(dataAfter).toEqual(dataBefore);
  });

  it("receives none of the company's data with a refusal", () => {
    expect(deniedResults.filter(({ responseText }) => responseText.includes(fixture.secretText))).toEqual([]);
  });

  it('is served by every callable that lists it', async () => {
    const results = await callEach(allowedCallables, await seedFixture(), caller);

    expect(getOutcomes(results)).toEqual(mapByName(allowedCallables, callable => callable.allowedOutcome));
  });
});

it('refuses a removed client in every callable that serves only a member client', async () => {
  const fixture = await seedFixture();
  const membershipId = getMembershipId(fixture.ids.companyId, fixture.users.client.id);
  await updateRecord('memberships', membershipId, { removedAt: Date.now() });
  const clientCallables = CALLABLES.filter(
    ({ allowedCallers }) => allowedCallers.includes('client') && !allowedCallers.includes('outsideClient'),
  );

  const results = await callEach(clientCallables, fixture, 'client');

  expect(getOutcomes(results)).toEqual(mapByName(clientCallables, () => 'not-a-member'));
});

it('refuses exactly the listed writes in an inactive company', async () => {
  const fixture = await seedFixture();
  await updateRecord('companies', fixture.ids.companyId, { status: 'inactive' });

  const results = await callEach(CALLABLES, fixture);

  expect(getOutcomes(results)).toEqual(
    mapByName(CALLABLES, callable =>
      callable.requiresActiveCompany ? 'company-inactive' : callable.allowedOutcome,
    ),
  );
});

describe("a request to the caller's own company that holds one id of another company", () => {
  const results = [];
  let ownFixture;
  let foreignFixture;
  let foreignDataBefore;

  function listForeignRequests({ buildRequest }, caller) {
    const ownRequestText = JSON.stringify(buildRequest(ownFixture.ids, caller));
    const { companyId, ...recordIds } = ownFixture.ids;
    return Object.keys(recordIds)
      .filter(idName => ownRequestText.includes(companyId) && ownRequestText.includes(recordIds[idName]))
      .map(idName => buildRequest({ ...ownFixture.ids, [idName]: foreignFixture.ids[idName] }, caller));
  }

  beforeAll(async () => {
    [ownFixture, foreignFixture] = await Promise.all([seedFixture(), seedFixture()]);
    foreignDataBefore = await readFixtureData(foreignFixture);
    for (const callable of CALLABLES) {
      const caller = callable.allowedCallers.at(-1);
      for (const request of listForeignRequests(callable, caller)) {
        results.push({
          name: callable.name,
          ...(await attemptCall(ownFixture.users[caller], callable.name, request)),
        });
      }
    }
  });

  it('is refused or ignored without a server fault', () => {
    expect(results.map(({ outcome }) => outcome)).toContain('record-not-found');
    expect(results.filter(({ outcome }) => outcome === 'server-unavailable')).toEqual([]);
  });

  it('changes nothing in the other company', async () => {
    expect(await readFixtureData(foreignFixture)).toEqual(foreignDataBefore);
  });

  it("returns none of the other company's data", () => {
    const leakPattern = new RegExp(`${foreignFixture.secretText}|${foreignFixture.ids.companyId}`);

    expect(results.filter(({ responseText }) => leakPattern.test(responseText))).toEqual([]);
  });

  it("stores none of the other company's ids or data", async () => {
    const storedText = JSON.stringify(await readFixtureData(ownFixture));
    const foreignValues = Object.entries({ ...foreignFixture.ids, secretText: foreignFixture.secretText });

    expect(foreignValues.filter(([, value]) => storedText.includes(value))).toEqual([]);
  });
});
