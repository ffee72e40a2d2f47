import type { Reading } from '../../utils/time/reading';
import { SourceError } from '../transport/SourceError';

/** For a feed that is built on another: fails with it, so that an old part cannot pass for a new whole. */
export function freshValueOrThrow<Value>(reading: Reading<Value>): Value {
  if (reading.status !== 'fresh') throw new SourceError(reading.failure);
  return reading.value;
}

/** A reading's value, however old. With none, it throws the failure on. */
export function lastValueOrThrow<Value>(reading: Reading<Value>): Value {
  if (reading.status === 'failed') throw new SourceError(reading.failure);
  return reading.value;
}
