import { useState } from 'react';

/** Calls `onChange` during the render in which `value` changes, so the state that it sets is never painted stale. */
export function useValueChange<Value>(value: Value, onChange: (value: Value) => void): void {
  const [previous, setPrevious] = useState({ value });
  if (previous.value !== value) {
    setPrevious({ value });
    onChange(value);
  }
}
