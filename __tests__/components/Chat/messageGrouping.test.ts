import { getMessageGrouping } from '../../../src/components/Chat/messageGrouping';
import { createMessage } from '../../fixtures/chat';

const olderMessage = createMessage({ createdAt: '2027-04-08T23:50:00' });

it.each([
  ['five minutes later', { createdAt: '2027-04-08T23:55:00' }, false],
  ['six minutes later', { createdAt: '2027-04-08T23:56:00' }, true],
  ['by another author', { author: { id: 'theo' } }, true],
])('decides whether a message %s starts a group', (_name, fields, expected) => {
  const messages = [{ ...olderMessage, ...fields }, olderMessage];

  expect(getMessageGrouping(messages, 0).isFirstInGroup).toBe(expected);
});

it('starts a day at local midnight', () => {
  const messages = [
    createMessage({ createdAt: '2027-04-09T00:00:00' }),
    olderMessage,
  ];

  expect(getMessageGrouping(messages, 0).isFirstOfDay).toBe(true);
});
