import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns `value` with each unchanged part replaced by the same part of the previous result. */
export function useStructuralSharing<Value extends object>(value: Value): Value {
  const [previous, setPrevious] = useState(value);
  const shared = replaceEqualDeep(previous, value);
  if (shared !== previous) setPrevious(shared);
  return shared;
}
