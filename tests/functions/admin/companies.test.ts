import { getMembershipId } from '@footing/domain/companies/membership';
import { generateId } from '../../../dev/fixtures/builders';
import * as adminFunctions from '../../../functions/src/admin';
import { DEFAULT_CATEGORIES, DEFAULT_DIMENSIONS } from '../../../functions/src/admin/defaultLists';
import { callAs, queryRecords, readRecord, seedAdmin, seedCompany, waitUntil } from '../../support/server';

// Company names are unique in the firm, which every test shares.
function buildCompanyFields() {
  return { name: `Kelp Bio ${generateId()}`, currency: 'EUR', timeZone: 'Europe/Berlin' };
}

let admin;
beforeAll(async () => {
  admin = await seedAdmin();
});

async function createCompany(overrides = {}) {
  const request = { companyId: generateId(), ...buildCompanyFields(), sourceCompanyId: null, ...overrides };
  await callAs(admin, 'createCompany', request);
  return request.companyId;
}

describe('every admin callable', () => {
  let accountant;
  let request;
  beforeAll(async () => {
    const seededCompany = await seedCompany();
    accountant = seededCompany.accountant;
    request = {
      ...buildCompanyFields(),
      companyId: seededCompany.company.id,
      sourceCompanyId: null,
      status: 'inactive',
      email: 'sam@example.com',
      role: 'client',
      userId: accountant.id,
      successorUserId: admin.id,
      invitationSentAt: null,
      isAdmin: true,
      collection: 'categories',
      id: generateId(),
      code: '',
      type: 'class',
      archived: true,
    };
  });

  it.each(Object.keys(adminFunctions))('refuses %s to an accountant', async name => {
    await expect(callAs(accountant, name, request)).rejects.toMatchObject({ code: 'role-not-allowed' });
  });
});

describe('createCompany', () => {
  it('creates an active company with the default lists', async () => {
    const fields = buildCompanyFields();

    const companyId = await createCompany(fields);

    expect(await readRecord('companies', companyId)).toMatchObject({ ...fields, status: 'active' });
    expect(await queryRecords('categories', { companyId })).toHaveLength(DEFAULT_CATEGORIES.length);
    expect(await queryRecords('dimensions', { companyId })).toHaveLength(DEFAULT_DIMENSIONS.length);
  });

  it("copies another company's lists without the archived items", async () => {
    const { company } = await seedCompany({
      records: {
        categories: [
          { name: 'Reagents', code: '5200' },
          { name: 'Postage', archived: true },
        ],
        dimensions: [{ type: 'location', name: 'Oslo' }],
      },
    });

    const companyId = await createCompany({ sourceCompanyId: company.id });

    expect(await queryRecords('categories', { companyId })).toMatchObject([
      { name: 'Reagents', code: '5200' },
    ]);
    expect(await queryRecords('dimensions', { companyId })).toMatchObject([
      { type: 'location', name: 'Oslo' },
    ]);
  });

  it('creates the lists once when it is repeated', async () => {
    const { name } = buildCompanyFields();
    const companyId = await createCompany({ name });

    await createCompany({ companyId, name });

    expect(await queryRecords('categories', { companyId })).toHaveLength(DEFAULT_CATEGORIES.length);
  });

  it('refuses a creation that is repeated with a new id', async () => {
    const { name } = buildCompanyFields();
    await createCompany({ name });

    await expect(createCompany({ name })).rejects.toMatchObject({ code: 'company-name-taken' });
  });

  it('stores a pasted name on one line', async () => {
    const suffix = generateId();

    const companyId = await createCompany({ name: ` Kelp\r\n  ${suffix} ` });

    expect(await readRecord('companies', companyId)).toMatchObject({ name: `Kelp ${suffix}` });
  });

  it.each([
    ['name', '  '],
    ['name', 'x'.repeat(121)],
    ['currency', 'EURO'],
    ['timeZone', 'Europe/Atlantis'],
  ])('refuses an invalid %s', async (field, value) => {
    await expect(createCompany({ [field]: value })).rejects.toMatchObject({
      code: 'invalid-request',
      params: { field },
    });
  });
});

describe('updateCompany', () => {
  it("reaches the members' summaries", async () => {
    const { company, client } = await seedCompany();
    const fields = buildCompanyFields();

    await callAs(admin, 'updateCompany', { companyId: company.id, ...fields });

    const summaryId = getMembershipId(company.id, client.id);
    await waitUntil(
      async () => (await readRecord('companySummaries', summaryId)).companyName === fields.name,
    );
    expect(await readRecord('companySummaries', summaryId)).toMatchObject({
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
    });
  });

  it("refuses another company's name", async () => {
    const fields = buildCompanyFields();
    await createCompany(fields);
    const companyId = await createCompany();

    const call = callAs(admin, 'updateCompany', { companyId, ...fields });

    await expect(call).rejects.toMatchObject({ code: 'company-name-taken' });
  });

  it('accepts an unchanged name that another company shares', async () => {
    const fields = buildCompanyFields();
    await createCompany(fields);
    const { company } = await seedCompany({ company: { name: fields.name, currency: 'USD' } });

    await callAs(admin, 'updateCompany', { companyId: company.id, ...fields });

    expect(await readRecord('companies', company.id)).toMatchObject({ currency: 'EUR' });
  });

  it('refuses an unknown company', async () => {
    const call = callAs(admin, 'updateCompany', { companyId: generateId(), ...buildCompanyFields() });

    await expect(call).rejects.toMatchObject({ code: 'record-not-found' });
  });
});

describe('setCompanyStatus', () => {
  it.each([
    ['active', 'inactive'],
    ['inactive', 'active'],
  ])('changes %s to %s', async (storedStatus, status) => {
    const { company } = await seedCompany({ company: { status: storedStatus } });

    await callAs(admin, 'setCompanyStatus', { companyId: company.id, status });

    expect(await readRecord('companies', company.id)).toMatchObject({ status });
  });
});

describe('categories and dimensions', () => {
  it('adds a category once when the call is repeated', async () => {
    const { company } = await seedCompany();
    const request = { companyId: company.id, id: generateId(), name: 'Reagents', code: '5200' };

    await callAs(admin, 'saveCategory', request);
    await callAs(admin, 'saveCategory', request);

    expect(await queryRecords('categories', { companyId: company.id })).toMatchObject([
      { ...request, archived: false },
    ]);
  });

  it('keeps a renamed dimension archived', async () => {
    const { company, dimensions } = await seedCompany({ records: { dimensions: [{ archived: true }] } });
    const { id } = dimensions[0];

    await callAs(admin, 'saveDimension', { companyId: company.id, id, name: 'Oslo', type: 'location' });

    expect(await readRecord('dimensions', id)).toMatchObject({ name: 'Oslo', archived: true });
  });

  it('refuses a duplicate dimension', async () => {
    const fields = { name: 'Oslo', type: 'location' };
    const { company } = await seedCompany({ records: { dimensions: [fields] } });

    const call = callAs(admin, 'saveDimension', { companyId: company.id, id: generateId(), ...fields });

    await expect(call).rejects.toMatchObject({ code: 'classification-name-taken' });
  });

  it.each([true, false])('sets archived to %s', async archived => {
    const { company, categories } = await seedCompany({ records: { categories: [{ archived: !archived }] } });
    const { id } = categories[0];

    await callAs(admin, 'setClassificationArchived', {
      companyId: company.id,
      collection: 'categories',
      id,
      archived,
    });

    expect(await readRecord('categories', id)).toMatchObject({ archived });
  });

  it("refuses the id of another company's category", async () => {
    const { categories } = await seedCompany({ records: { categories: [{}] } });

    const call = callAs(admin, 'saveCategory', {
      companyId: await createCompany(),
      id: categories[0].id,
      name: 'Reagents',
      code: '',
    });

    await expect(call).rejects.toMatchObject({ code: 'invalid-request' });
  });

  it('refuses a change in an inactive company', async () => {
    const { company } = await seedCompany({ company: { status: 'inactive' } });

    const call = callAs(admin, 'saveCategory', {
      companyId: company.id,
      id: generateId(),
      name: 'Reagents',
      code: '',
    });

    await expect(call).rejects.toMatchObject({ code: 'company-inactive' });
  });
});
