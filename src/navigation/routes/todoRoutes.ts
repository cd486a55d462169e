import { TodoDetailScreen } from '../../screens/todos/TodoDetailScreen';
import { TodoFormScreen } from '../../screens/todos/TodoFormScreen';
import type { RouteTable } from './RouteTable';

export type TodoRouteParams = {
  TodoDetail: { todoId: string };
  TodoForm: { todoId?: string };
};

export const todoRoutes: RouteTable<TodoRouteParams> = {
  TodoDetail: { getComponent: () => TodoDetailScreen },
  TodoForm: { getComponent: () => TodoFormScreen, isForm: true },
};
