const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|__tests__|server)\/|node_modules\/(react-native-web|react-dom)\//;

// Components hold the class as a string value. Only NativeWind's compiled rules hold it as a key.
const COMPILED_STYLE_PATTERN = /"bg-background":\s*\{/;

export function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function findBundleViolations({ modulePaths, code, bytecodeByteCount }) {
  const violations = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `the bundle contains ${modulePath}`);

  if (!COMPILED_STYLE_PATTERN.test(code)) {
    violations.push('the bundle lacks the styles compiled from global.css');
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `bytecode size ${formatMegabytes(bytecodeByteCount)} exceeds ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`,
    );
  }
  return violations;
}
