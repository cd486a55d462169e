import { MAX_TEMPLATE_COUNT } from '@footing/domain/staff/limits';
import { templateFieldsSchema } from '@footing/domain/staff/schemas';
import { buildTodoRecurrence, generateId } from '../../dev/fixtures/builders';
import { createRecurringTodos } from '../../functions/src/staff/createRecurringTodos';
import { createStarterTemplates } from '../../functions/src/staff/createStarterTemplates';
import { STARTER_TEMPLATES } from '../../functions/src/staff/starterTemplates';
import {
  callAs,
  clearEmulators,
  queryRecords,
  seedAdmin,
  seedCompany,
  storeRecords,
} from '../support/server';
import { buildTemplateFields, createTemplate } from '../support/templates';

const PAST_DATE = '2020-01-01';

beforeEach(clearEmulators);

describe('createStarterTemplates', () => {
  it('creates one valid set when several phones ask at once', async () => {
    const request = { auth: { uid: (await seedAdmin()).id }, data: {} };

    await Promise.all([1, 2, 3].map(() => createStarterTemplates.run(request)));

    const templates = await queryRecords('todoTemplates', {});
    expect(templates.filter(template => templateFieldsSchema.isValidSync(template))).toHaveLength(
      STARTER_TEMPLATES.length,
    );
  });

  it('does not restore the set after every template is deleted', async () => {
    const admin = await seedAdmin();
    await callAs(admin, 'createStarterTemplates', {});
    await Promise.all(
      STARTER_TEMPLATES.map(({ id }) => callAs(admin, 'deleteTodoTemplate', { templateId: id })),
    );

    await callAs(admin, 'createStarterTemplates', {});

    expect(await queryRecords('todoTemplates', {})).toEqual([]);
  });
});

describe('createTodoTemplate', () => {
  it('refuses a template past the limit', async () => {
    const todoTemplates = Array.from({ length: MAX_TEMPLATE_COUNT }, () => ({
      id: generateId(),
      ...buildTemplateFields(),
    }));
    await storeRecords({ todoTemplates });

    await expect(createTemplate(await seedAdmin())).rejects.toMatchObject({ code: 'template-limit-reached' });
  });
});

describe('createRecurringTodos', () => {
  it('advances only the recurrences whose creation date has come', async () => {
    const { todoRecurrences } = await seedCompany({
      records: {
        todoRecurrences: [PAST_DATE, '2099-02-18', null].map(nextCreationDate => ({ nextCreationDate })),
      },
    });

    await createRecurringTodos.run({});

    expect(await queryRecords('todos', {})).toMatchObject([{ recurrenceId: todoRecurrences[0].id }]);
  });

  it('continues past a recurrence that fails', async () => {
    await seedCompany({ records: { todoRecurrences: [{ nextCreationDate: PAST_DATE }] } });
    await storeRecords({
      todoRecurrences: [buildTodoRecurrence({ companyId: 'missing-company', nextCreationDate: PAST_DATE })],
    });

    await createRecurringTodos.run({});

    expect(await queryRecords('todos', {})).toHaveLength(1);
  });
});
