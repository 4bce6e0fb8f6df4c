export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  code: string;
  /** Text for the user. */
  message: string;
}

export const NO_RESPONSE_ERROR: ApiError = {
  status: null,
  code: 'no_response',
  message: 'Can’t reach Homefelt. Check your connection and try again.',
};

export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error &&
    'message' in error
  );
}

export function hasErrorStatus(error: unknown, status: number | null): boolean {
  return isApiError(error) && error.status === status;
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
