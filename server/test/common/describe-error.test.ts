import { describe, expect, it } from 'vitest';
import { describeError } from '../../src/common/describe-error.js';

describe('describeError', () => {
  it.each([
    { message: 'Recipient <maya@homefelt.test> rejected', secret: 'maya' },
    { message: 'value "8675309" is out of range', secret: '8675309' },
  ])(
    'removes $secret from the message and the stack',
    ({ message, secret }) => {
      const description = describeError(new Error(message));

      expect(JSON.stringify(description)).not.toContain(secret);
    },
  );

  it('keeps the other words of the message', () => {
    const description = describeError(
      new RangeError('raiseTo 30 is below minRaiseTo 40'),
    );

    expect(description.error).toBe(
      'RangeError: raiseTo [redacted] is below minRaiseTo [redacted]',
    );
  });
});
