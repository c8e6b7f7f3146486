import type { Failure } from './contract';

/** Thrown anywhere in the analysis to end it with a reason that the athlete can act on. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    reason: string,
  ) {
    super(reason);
  }

  toFailure(): Failure {
    return { status: 'failed', code: this.code, reason: this.message };
  }
}
