import {
  dropDatabase,
  exitUnlessPostgresAnswers,
  getDatabaseName,
} from './database-admin.js';
import { DEV_DATABASE_URL } from './dev-config.js';

await exitUnlessPostgresAnswers(DEV_DATABASE_URL);
await dropDatabase(DEV_DATABASE_URL);
console.log(
  `Dropped "${getDatabaseName(DEV_DATABASE_URL)}". The dev server recreates it when it starts.`,
);
