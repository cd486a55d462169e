import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createAppStore';

/** Keeps only the latest result. The default memoizer retains one for every primitive argument. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
