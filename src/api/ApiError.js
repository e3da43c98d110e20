const UNREACHABLE_MESSAGE = 'Shiftyard can’t be reached. Check your connection and try again.';
const FAILURE_MESSAGE = 'Something went wrong on our side. Please try again.';

/** A failed request. `message` is in the user's words. `status` is 0 if the server did not answer. */
export class ApiError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['Error']>} [body] */
  constructor(status, body) {
    super(body?.message ?? (status === 0 ? UNREACHABLE_MESSAGE : FAILURE_MESSAGE));
    this.status = status;
    this.code = body?.code;
    this.fields = body?.fields;
    this.current = body?.current;
    this.conflicts = body?.conflicts;
  }

  /** True if the API itself has decided against the request, so that sending it again cannot help. */
  get isRefusal() {
    return (
      this.code !== undefined && this.status >= 400 && this.status < 500 && ![401, 429].includes(this.status)
    );
  }

  /** True if no other request could succeed now either. */
  get isOutage() {
    return [0, 401, 429, 502, 503, 504].includes(this.status);
  }
}

/** Returns the text to show for any thrown `error`. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : 'That didn’t work. Please try again.';
}
