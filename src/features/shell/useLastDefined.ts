import { useState } from 'react';

/**
 * Keeps a deleted record on its screen, which would otherwise slide away showing "not found".
 * `value` must keep its identity between renders.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
