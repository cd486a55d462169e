export { deleteTodo } from './deleteTodo';
export { markCommentsRead } from './markCommentsRead';
export { transitionTodo } from './transitionTodo';
export { updateTodo } from './updateTodo';
