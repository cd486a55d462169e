import { generateId } from '../../dev/fixtures/builders';
import { callAs } from './server';

/** Templates are shared by every test of a run, so each gets a name of its own. */
export function buildTemplateFields(overrides = {}) {
  const name = `A${generateId().slice(0, 8)}`;
  return { name, title: `Upload ${name}`, description: 'For the close', nextStep: 'Attach it', ...overrides };
}

export async function createTemplate(user, overrides = {}) {
  const templateId = generateId();
  const fields = buildTemplateFields(overrides);
  await callAs(user, 'createTodoTemplate', { templateId, fields });
  return { id: templateId, ...fields };
}
