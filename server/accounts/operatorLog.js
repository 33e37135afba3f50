export const logAction = (trx, clock, action, details = {}) =>
  trx
    .insertInto('operatorLog')
    .values({
      action,
      details: JSON.stringify(details),
      createdAt: clock.now(),
    })
    .execute();
