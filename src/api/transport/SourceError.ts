import type { SourceFailure } from '../../utils/time/reading';

/** Carries a failure from a client up to the cache, which turns it into a reading. */
export class SourceError extends Error {
  constructor(
    readonly failure: SourceFailure,
    /** The body of a refusal, which may say why. */
    readonly replyText = '',
  ) {
    super(JSON.stringify(failure));
  }
}

/** Whatever else a client throws means that it could not make sense of the reply. */
export function toFailure(error: unknown): SourceFailure {
  return error instanceof SourceError ? error.failure : { kind: 'malformed', detail: String(error) };
}

export function isRefusal(error: unknown, statuses: number[]): boolean {
  const failure = toFailure(error);
  return failure.kind === 'refused' && statuses.includes(failure.status);
}
