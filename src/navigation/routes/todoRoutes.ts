import type { RouteTable } from './RouteTable';

export type TodoRouteParams = {
  TodoDetail: { todoId: string };
  TodoForm: { todoId?: string };
};

export const todoRoutes = {} as RouteTable<TodoRouteParams>;
