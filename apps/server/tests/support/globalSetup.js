import { createTemporaryDatabase, dropDatabase } from '@pipit/dev/database.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
