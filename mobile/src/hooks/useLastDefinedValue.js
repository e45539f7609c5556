import { useState } from 'react';

/** Returns `value` or, while it is undefined, the one before. Filter pills use it to stay put while a list loads. */
export function useLastDefinedValue(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
