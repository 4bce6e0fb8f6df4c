import {
  resolveRaiseTo,
  SIZE_PRESETS,
} from '../../../src/components/Table/betSizing';
import { createHandView } from '../../fixtures/play';

it('sizes the presets from the minimum raise to all-in', () => {
  const hand = createHandView({ actions: [100, 'call', 50] });

  const raiseAmounts = SIZE_PRESETS.map(({ potFraction }) =>
    resolveRaiseTo(hand, { kind: 'preset', potFraction }),
  );

  expect(raiseAmounts).toEqual([100, 200, 350, 900]);
});

it.each([
  { value: 66, expectedRaiseTo: 66 },
  { value: 67, expectedRaiseTo: 70 },
  { value: 444, expectedRaiseTo: 440 },
  { value: 893, expectedRaiseTo: 893 },
])(
  'raises to $expectedRaiseTo with the slider at $value of 66 to 893',
  ({ value, expectedRaiseTo }) => {
    const hand = createHandView({
      stacks: [993, 1007],
      actions: [100, 'call', 33],
    });

    expect(resolveRaiseTo(hand, { kind: 'slider', value })).toBe(
      expectedRaiseTo,
    );
  },
);

it('offers no raise against an all-in', () => {
  const hand = createHandView({ actions: ['call', 1000] });

  expect(resolveRaiseTo(hand, { kind: 'slider', value: 1000 })).toBeNull();
});
