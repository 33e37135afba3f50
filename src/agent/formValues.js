// A record as a form holds it: every field of the schema, blank where unknown.
export const formValues = (schema, record) =>
  Object.fromEntries(
    Object.keys(schema.fields).map(name => [name, record[name] ?? '']),
  );
