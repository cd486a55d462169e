export { createRecurringTodos } from './createRecurringTodos';
export { createStarterTemplates } from './createStarterTemplates';
export { createTodoTemplate } from './createTodoTemplate';
export { deleteTodoTemplate } from './deleteTodoTemplate';
export { startRecurrence } from './startRecurrence';
export { stopRecurrence } from './stopRecurrence';
export { updateTodoTemplate } from './updateTodoTemplate';
