import type { TodoText } from './types';

export const TODO_TEXT_FIELD_NAMES = ['title', 'description', 'nextStep'] as const;

export const EMPTY_TODO_TEXT: TodoText = { title: '', description: '', nextStep: '' };

export function getTodoText({ title, description, nextStep }: TodoText): TodoText {
  return { title, description, nextStep };
}

export function isSameTodoText(left: TodoText, right: TodoText): boolean {
  return TODO_TEXT_FIELD_NAMES.every(name => left[name].trim() === right[name].trim());
}
