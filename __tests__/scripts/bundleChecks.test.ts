import { findBundleViolations } from '../../scripts/bundleChecks.mjs';

const VALID_BUNDLE = {
  modulePaths: ['index.js', 'node_modules/react-native/index.js'],
  code: 'rules: { "bg-background": { n: [] } }',
  bytecodeByteCount: 8_000_000,
};

describe('bundle checks', () => {
  it('accepts a bundle at the size limit', () => {
    expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
  });

  it.each([
    ['dev/main.tsx', { modulePaths: ['dev/main.tsx'] }],
    [
      'react-native-web',
      { modulePaths: ['node_modules/react-native-web/dist/index.js'] },
    ],
    ['lacks the styles', { code: 'className: "bg-background"' }],
    ['exceeds 8.00 MB', { bytecodeByteCount: 8_000_001 }],
  ])('reports %s', (expectedText, overrides) => {
    const violations = findBundleViolations({ ...VALID_BUNDLE, ...overrides });

    expect(violations).toEqual([expect.stringContaining(expectedText)]);
  });
});
