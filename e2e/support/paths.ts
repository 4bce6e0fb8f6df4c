import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PREVIEW_OUTPUT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'build/preview',
);
export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
