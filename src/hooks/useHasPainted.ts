import { useEffect, useState } from 'react';
import { scheduleAfterPaint } from '../utils/scheduleAfterPaint';

/** False until the component's first frame is painted. Content that starts off screen can wait for it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => scheduleAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
