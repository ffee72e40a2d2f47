import type { Reading } from '../../utils/time/reading';
import { SourceError } from '../transport/SourceError';

/** A reading's value, however old. With none, it throws the failure on. */
export function lastKnown<Value>(reading: Reading<Value>): Value {
  if (reading.status === 'failed') throw new SourceError(reading.failure);
  return reading.value;
}
