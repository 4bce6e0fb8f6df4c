// Builds both release bundles, compiles them to Hermes bytecode and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations, formatMegabytes } from './bundleChecks.mjs';

const OUTPUT_DIRECTORY = 'build/bundle';
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const HERMES_COMPILER_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // The options of both commands are those of a Gradle release build.
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: 'inherit' },
  );
  execFileSync(
    HERMES_COMPILER_PATHS[process.platform],
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    modulePaths: sourceMap.sources.map(source =>
      path.relative('.', source).replaceAll(path.sep, '/'),
    ),
    code: readFileSync(bundlePath, 'utf8'),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

// Sequential, because both platforms write NativeWind's generated files.
for (const platform of ['ios', 'android']) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${bundle.modulePaths.length} modules, ${formatMegabytes(bundle.bytecodeByteCount)} of bytecode`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
