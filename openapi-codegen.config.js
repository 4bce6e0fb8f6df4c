const openApiDocument = require('./server/openapi.json');

/** Tags of routes that the app does not call through RTK Query. */
const EXCLUDED_TAGS = ['health', 'joinPage'];

const tags = Object.values(openApiDocument.paths)
  .flatMap(pathItem => Object.values(pathItem))
  .flatMap(operation => operation.tags)
  .filter(tag => !EXCLUDED_TAGS.includes(tag));

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/store/api/serverApi.ts',
  apiImport: 'serverApi',
  prettierConfigFile: './.prettierrc.js',
  useUnknown: true,
  outputFiles: Object.fromEntries(
    tags.map(tag => [
      `./src/store/api/generated/${tag}.ts`,
      {
        exportName: 'generatedApi',
        filterEndpoints: (_name, { operation }) => operation.tags.includes(tag),
      },
    ]),
  ),
};
