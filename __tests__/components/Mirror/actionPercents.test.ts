import { toActionPercents } from '../../../src/components/Mirror/actionPercents';

it('rounds three equal shares to percentages that sum to 100', () => {
  const percents = toActionPercents({ fold: 1 / 3, call: 1 / 3, raise: 1 / 3 });

  expect(percents).toEqual({ fold: 33, call: 34, raise: 33 });
});

it('returns zeros for a street without decisions', () => {
  const percents = toActionPercents({ fold: 0, call: 0, raise: 0 });

  expect(percents).toEqual({ fold: 0, call: 0, raise: 0 });
});
