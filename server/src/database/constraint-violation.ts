import { QueryFailedError } from 'typeorm';

/** Whether PostgreSQL refused a write because of the named constraint or unique index. */
export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof QueryFailedError &&
    error.driverError.constraint === constraintName
  );
}
