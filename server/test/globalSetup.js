import { createMigratedDatabase, dropTestDatabase } from './testDatabase.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createMigratedDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropTestDatabase(templateUrl);
}
