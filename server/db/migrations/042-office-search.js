import { sql } from 'kysely';

export const up = async db => {
  const index = (name, expression) =>
    db.schema.createIndex(name).on('offices').expression(expression).execute();

  await index('officesByName', sql`replace(lower(name), ' ', ''), id`);
  await index('officesByNumber', sql`replace("registrationNo", '-', ''), id`);
};
