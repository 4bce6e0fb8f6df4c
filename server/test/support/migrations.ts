import type { MigrationInterface } from 'typeorm';

type MigrationClass = new () => MigrationInterface;

// TypeORM's own glob loader bypasses Vitest and cannot import TypeScript.
const migrationModules = import.meta.glob<Record<string, MigrationClass>>(
  '../../src/database/migrations/*.ts',
  { eager: true },
);

export const MIGRATIONS: MigrationClass[] = Object.values(
  migrationModules,
).flatMap(Object.values);
