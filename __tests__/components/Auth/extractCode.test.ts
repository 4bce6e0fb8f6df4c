import { extractCode } from '../../../src/components/Auth/extractCode';

it.each([
  ['042917', '042917'],
  [' 042 917\n', '042917'],
  ['For 10 minutes, your code is 042917.', '042917'],
  ['0429', '0429'],
  ['0429175', '042917'],
])('reads %j as %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
