import { documentOperations } from './documentOperations';
import type { Operation } from './Operation';
import { sessionOperations } from './sessionOperations';
import { threadOperations } from './threadOperations';
import { todoOperations } from './todoOperations';
import { transactionOperations } from './transactionOperations';

export const OPERATIONS: Operation[] = [
  ...todoOperations,
  ...transactionOperations,
  ...threadOperations,
  ...documentOperations,
  ...sessionOperations,
];
