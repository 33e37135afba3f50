// Building and compiling a query takes longer than an indexed read does.
// `build(values)` gives raw SQL once for each store, from a stand-in for each value
// that it binds. Gives `run(db, values)`, which answers with the rows.
export const compiledOnce = build => {
  const byStore = new WeakMap();
  const standIns = new Proxy({}, { get: (_, name) => Symbol(name) });
  return async (db, values) => {
    if (!byStore.has(db)) {
      byStore.set(db, build(standIns).compile(db));
    }
    const query = byStore.get(db);
    const parameters = query.parameters.map(
      standIn => values[standIn.description],
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
};
