import { generateId } from '../../../dev/fixtures/builders';
import { callAs, queryRecords, readRecord, seedAdmin, seedCompany, seedUser } from '../../support/server';
import { buildTemplateFields, createTemplate } from '../../support/templates';

let accountant;
let client;

beforeAll(async () => {
  ({ accountant, client } = await seedCompany());
});

describe('createTodoTemplate', () => {
  it('stores one template when the call is repeated', async () => {
    const request = { templateId: generateId(), fields: buildTemplateFields() };

    await callAs(accountant, 'createTodoTemplate', request);
    await callAs(accountant, 'createTodoTemplate', request);

    expect(await queryRecords('todoTemplates', { name: request.fields.name })).toMatchObject([
      request.fields,
    ]);
  });

  it('admits an admin who has no company', async () => {
    const template = await createTemplate(await seedAdmin());

    expect(await readRecord('todoTemplates', template.id)).toMatchObject(template);
  });

  it('refuses a name that differs from another only in case and spaces', async () => {
    const { name } = await createTemplate(accountant);

    const call = createTemplate(accountant, { name: ` ${name.toLowerCase()} ` });

    await expect(call).rejects.toMatchObject({ code: 'template-name-taken' });
  });

  it.each([{ name: ' ' }, { title: '' }, { title: 'x'.repeat(121) }])(
    'refuses the fields %j',
    async fields => {
      await expect(createTemplate(accountant, fields)).rejects.toMatchObject({ code: 'invalid-request' });
    },
  );

  it('refuses an accountant who has left every company', async () => {
    const call = createTemplate(await seedUser({ role: 'accountant' }));

    await expect(call).rejects.toMatchObject({ code: 'role-not-allowed' });
  });
});

describe('updateTodoTemplate', () => {
  it('changes only the fields that it is given', async () => {
    const template = await createTemplate(accountant);

    await callAs(accountant, 'updateTodoTemplate', {
      templateId: template.id,
      fields: { nextStep: 'Sign it' },
    });

    expect(await readRecord('todoTemplates', template.id)).toMatchObject({
      ...template,
      nextStep: 'Sign it',
    });
  });

  it('refuses an empty title', async () => {
    const { id: templateId } = await createTemplate(accountant);

    const call = callAs(accountant, 'updateTodoTemplate', { templateId, fields: { title: ' ' } });

    await expect(call).rejects.toMatchObject({ code: 'invalid-request' });
  });

  it('does not restore a deleted template', async () => {
    const { id: templateId } = await createTemplate(accountant);
    await callAs(accountant, 'deleteTodoTemplate', { templateId });

    const call = callAs(accountant, 'updateTodoTemplate', { templateId, fields: { title: 'Again' } });

    await expect(call).rejects.toMatchObject({ code: 'record-not-found' });
  });
});

it.each(['createStarterTemplates', 'createTodoTemplate', 'updateTodoTemplate', 'deleteTodoTemplate'])(
  '%s refuses a client',
  async name => {
    const call = callAs(client, name, { templateId: generateId(), fields: buildTemplateFields() });

    await expect(call).rejects.toMatchObject({ code: 'role-not-allowed' });
  },
);
