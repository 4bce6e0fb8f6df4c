// Every token, sign-in code and amount contains a digit, and every email an "@".
const SENSITIVE_CHARACTER = /[\d@]/;
const STACK_FRAME = /^\s+at /;

export interface ErrorDescription {
  error: string;
  code?: string;
  stackFrames?: string[];
}

function redactValues(text: string): string {
  return text.replace(/\S+/g, word =>
    SENSITIVE_CHARACTER.test(word) ? '[redacted]' : word,
  );
}

/** The part of `error` that is safe to log. Driver errors carry query parameters and quote values. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { error: redactValues(String(error)) };
  }
  return {
    error: `${error.name}: ${redactValues(error.message)}`,
    code: 'code' in error ? String(error.code) : undefined,
    stackFrames: error.stack
      ?.split('\n')
      .filter(line => STACK_FRAME.test(line))
      .map(line => line.trim()),
  };
}
