import { object } from 'yup';
import { defineCallable } from '../core/defineCallable';

export const getServerTime = defineCallable<'getServerTime'>({ schema: object({}) }, async () => ({
  now: Date.now(),
}));
