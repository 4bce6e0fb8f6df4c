import { readFileSync } from 'node:fs';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const DEFAULT_SERVER_PORT = 3000;
const DEFAULT_PREVIEW_PORT = 5173;

const previewDirectory = import.meta.dirname;
const serverPort = process.env.PORT ?? DEFAULT_SERVER_PORT;

// Babel dominates the build time. In a browser, the worklets plugin is needed
// only to collect the dependencies of Reanimated's hooks.
function callsReanimatedHook(moduleId: string): boolean {
  const [filePath] = moduleId.split('?');
  return (
    !/node_modules\/(react-native-reanimated|\.vite)\//.test(filePath) &&
    /\buse(Animated\w+|DerivedValue|Handler)\b/.test(
      readFileSync(filePath, 'utf8'),
    )
  );
}

export default defineConfig({
  root: previewDirectory,
  clearScreen: false,
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      exclude: /\/node_modules\/(?!react-native|@react-native|@gorhom)/,
      babel: moduleId => ({
        plugins: callsReanimatedHook(moduleId)
          ? ['react-native-worklets/plugin']
          : [],
      }),
    }),
  ],
  css: {
    postcss: {
      plugins: [
        tailwindcss(path.join(previewDirectory, '../tailwind.config.js')),
      ],
    },
  },
  define: {
    'import.meta.env.SERVER_ORIGIN': JSON.stringify(
      `http://127.0.0.1:${serverPort}`,
    ),
  },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT),
    strictPort: true,
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // Only browser tests load the build; they need readable stack traces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(fileName =>
        path.join(previewDirectory, fileName),
      ),
    },
  },
});
