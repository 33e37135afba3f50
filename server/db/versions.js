// How a process learns that another process, or a worker, changed the store.
import { sql } from 'kysely';

const POLL_MS = 250;

// Call it in the transaction that makes the change. The row stays locked until
// the commit, so a topic's versions become visible in rising order.
export const bumpVersion = async (trx, topic) => {
  const { version } = await trx
    .insertInto('versions')
    .values({ topic, version: 1 })
    .onConflict(conflict =>
      conflict
        .column('topic')
        .doUpdateSet({ version: sql`versions.version + 1` }),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
};

export const watchVersions = (db, onError) => {
  const seen = new Map();
  const current = topic => seen.get(topic) ?? 0;

  const check = async () => {
    try {
      const rows = await db.selectFrom('versions').selectAll().execute();
      for (const { topic, version } of rows) {
        seen.set(topic, Math.max(version, current(topic)));
      }
    } catch (error) {
      onError(error);
    }
  };

  // Keeps what `build` returns until one of the topics changes. `build` is
  // given its previous result, so that it can update it instead.
  const cached = (topics, build) => {
    let builtFor;
    let value = Promise.resolve();
    return () => {
      const stamp = topics.reduce((sum, topic) => sum + current(topic), 0);
      if (stamp !== builtFor) {
        builtFor = stamp;
        value = value.catch(() => undefined).then(build);
        value.catch(() => {
          builtFor = undefined;
        });
      }
      return value;
    };
  };

  const timer = setInterval(check, POLL_MS).unref();
  return { current, check, cached, stop: () => clearInterval(timer) };
};
