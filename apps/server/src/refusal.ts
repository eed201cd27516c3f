import { type RefusalCode, REFUSALS } from '@center/core/contracts';

/** An expected "no": the error handler sends it as `{code, message}`. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }
}
