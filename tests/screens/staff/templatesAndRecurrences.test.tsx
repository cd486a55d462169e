import { screen } from '@testing-library/react-native';
import { generateId } from '../../../dev/fixtures/builders';
import { launchAs, pressButton, pressByRole, pressTab, restartApp, typeText } from '../../support/app';
import { queryRecords, readRecord, seedCompany, waitUntil } from '../../support/server';
import { buildTemplateFields, createTemplate } from '../../support/templates';
import { openTodo } from '../../support/todoSteps';

async function launchWithTemplate() {
  const { company, accountant } = await seedCompany({ company: { name: 'Alder Labs' } });
  const template = await createTemplate(accountant);
  return { company, accountant, template, device: await launchAs(accountant) };
}

async function searchTemplates(name) {
  await pressButton('Templates');
  await typeText('Search templates', name);
}

async function openNewTodoForm() {
  await pressTab(/^To-dos/);
  await pressButton('New to-do');
}

async function chooseFrequency(label) {
  await pressButton('Repeat');
  await pressByRole('radio', label);
}

async function chooseDueDate(date) {
  await pressButton('Due date');
  await typeText('Selected date', date);
  await pressButton('Confirm date');
}

function waitForRecords(collection, fields, count) {
  return waitUntil(async () => {
    const records = await queryRecords(collection, fields);
    return records.length === count && records;
  });
}

describe('the template form', () => {
  it('adds the new template to the list', async () => {
    const { name, title } = buildTemplateFields();
    await launchWithTemplate();
    await searchTemplates(name);

    await pressButton('New template');
    await typeText('Template name', name);
    await typeText('Title', title);
    await pressButton('Create template');

    expect(await screen.findByRole('button', { name: `Edit ${name}` })).toBeOnTheScreen();
  });

  it('says under the name that it is taken', async () => {
    const { accountant, template } = await launchWithTemplate();
    const otherTemplate = await createTemplate(accountant);
    await searchTemplates(template.name);

    await pressButton(`Edit ${template.name}`);
    await typeText('Template name', otherTemplate.name);
    await pressButton('Save changes');

    expect(await screen.findByText('Another template already has this name.')).toBeOnTheScreen();
  });

  it('deletes a template after asking', async () => {
    const { template } = await launchWithTemplate();
    await searchTemplates(template.name);

    await pressButton(`Edit ${template.name}`);
    await pressButton('Delete template');
    await pressButton('Delete for everyone');

    expect(await screen.findByText('Template deleted')).toBeOnTheScreen();
    expect(await readRecord('todoTemplates', template.id)).toHaveProperty('deletedAt');
  });
});

describe('a template pill', () => {
  it('fills the form after an offline restart', async () => {
    const { device, template } = await launchWithTemplate();
    await searchTemplates(template.name);
    device.connectivity.setConnected(false);
    await restartApp(device);
    await openNewTodoForm();

    await pressButton(template.name);

    expect(await screen.findByDisplayValue(template.title)).toBeOnTheScreen();
  });

  async function chooseTemplateOverTypedTitle(title) {
    const { template } = await launchWithTemplate();
    await openNewTodoForm();
    await typeText('Title', title);
    await pressButton(template.name);
    return template;
  }

  it('keeps typed text when the user declines', async () => {
    await chooseTemplateOverTypedTitle('My own title');

    await pressButton('Keep my text');

    expect(await screen.findByDisplayValue('My own title')).toBeOnTheScreen();
  });

  it('replaces typed text when the user agrees', async () => {
    const template = await chooseTemplateOverTypedTitle('My own title');

    await pressButton('Use template');

    expect(await screen.findByDisplayValue(template.title)).toBeOnTheScreen();
  });
});

describe('sending a template', () => {
  async function selectAllCompanies() {
    const launched = await launchWithTemplate();
    const { accountant, template } = launched;
    const [{ company: otherCompany }] = await Promise.all([
      seedCompany({ accountant, company: { name: 'Kelp Bio' } }),
      seedCompany({ accountant, company: { name: 'Marlow Books', status: 'inactive' } }),
    ]);
    await screen.findByLabelText('Search 3 companies');
    await searchTemplates(template.name);
    await pressButton(`Send ${template.name}`);
    await pressButton('Companies');
    await pressButton('Select all');
    await pressButton('Done');
    return { ...launched, companyIds: [launched.company.id, otherCompany.id] };
  }

  it('gives each active company a repeating to-do, from offline and across a restart', async () => {
    const { device, accountant, template, companyIds } = await selectAllCompanies();
    device.connectivity.setConnected(false);
    await chooseDueDate('2099-01-31');
    await chooseFrequency('Every month');
    await pressButton('Send to 2 companies');
    await screen.findByText('To-do created for 2 companies');

    await restartApp(device);
    device.connectivity.setConnected(true);

    await waitForRecords('todoRecurrences', { createdBy: accountant.id }, 2);
    const todos = await queryRecords('todos', { title: template.title, dueDate: '2099-01-31' });
    expect(todos.map(todo => todo.companyId).sort()).toEqual(companyIds.sort());
  });

  it('sends to none and keeps the selection when the phone is full', async () => {
    const { device, template } = await selectAllCompanies();
    device.storage.isFull = true;

    await pressButton('Send to 2 companies');

    expect(await screen.findByText(/couldn't save this on your phone/)).toBeOnTheScreen();
    expect(screen.getByText('Alder Labs, Kelp Bio')).toBeOnTheScreen();
    expect(await queryRecords('todos', { title: template.title })).toEqual([]);
  });
});

describe('a repeating to-do', () => {
  async function openRepeatingTodo(role) {
    const recurrenceId = generateId();
    const seeded = await seedCompany({
      records: {
        todos: [{ title: 'Send the lease', dueDate: '2099-01-31', recurrenceId }],
        todoRecurrences: [{ id: recurrenceId }],
      },
    });
    await launchAs(seeded[role]);
    await openTodo('Send the lease');
    await screen.findByText('Repeats every month');
    return { companyId: seeded.company.id, recurrenceId };
  }

  function waitForStoppedRecurrences(companyId) {
    return waitForRecords('todoRecurrences', { companyId, nextCreationDate: null }, 1);
  }

  async function fillMonthlyTodo() {
    await launchAs((await seedCompany()).accountant);
    await openNewTodoForm();
    await typeText('Title', 'Send the lease');
    await chooseFrequency('Every month');
  }

  it('asks for a due date until one is chosen', async () => {
    await fillMonthlyTodo();
    await pressButton('Create to-do');
    await screen.findAllByText('Choose a due date to repeat from.');

    await chooseDueDate('2099-01-31');

    expect(
      await screen.findByText('The client gets each new one 10 days before it is due.'),
    ).toBeOnTheScreen();
  });

  it('shows its next due date', async () => {
    await fillMonthlyTodo();
    await chooseDueDate('2099-01-31');

    await pressButton('Create to-do');
    await pressButton(/^Send the lease/);

    expect(await screen.findByText('Next due Feb 28, 2099')).toBeOnTheScreen();
  });

  it('changes its frequency in the edit form', async () => {
    const { companyId, recurrenceId } = await openRepeatingTodo('accountant');

    await pressButton('More actions');
    await pressButton('Edit to-do');
    await chooseFrequency('Every quarter');
    await pressButton('Save changes');

    expect(await screen.findByText('Next due Apr 30, 2099')).toBeOnTheScreen();
    expect(await waitForStoppedRecurrences(companyId)).toMatchObject([{ id: recurrenceId }]);
  });

  it('stops when staff confirm', async () => {
    const { companyId } = await openRepeatingTodo('accountant');

    await pressButton('Stop repeating');
    await pressButton('Stop');

    await waitForStoppedRecurrences(companyId);
    expect(screen.queryByText('Repeats every month')).toBeNull();
  });

  it('stops when its only to-do is deleted', async () => {
    const { companyId, recurrenceId } = await openRepeatingTodo('accountant');

    await pressButton('More actions');
    await pressButton('Delete to-do');
    await screen.findByText('It will also stop repeating.');
    await pressButton('Delete to-do');

    expect(await waitForStoppedRecurrences(companyId)).toMatchObject([{ id: recurrenceId }]);
  });

  it('offers a client no way to stop it', async () => {
    await openRepeatingTodo('client');

    expect(screen.queryByRole('button', { name: 'Stop repeating' })).toBeNull();
  });
});
