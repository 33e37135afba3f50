// Offices and requests name dongs by code, and follow them when codes change.
const DONG_LISTS = { officeDongs: 'officeId', requestDongs: 'requestId' };

// [oldCode, newCode] for each dong that `after` no longer has. Taking back a
// newer list of codes moves them backwards.
export const changedCodes = (before, after) => {
  const remaining = new Set(after.regions.map(({ code }) => code));
  const targets = new Map([
    ...before.formerRegions
      .filter(({ code }) => remaining.has(code))
      .map(({ code, currentCode }) => [currentCode, code]),
    ...after.formerRegions.map(({ code, currentCode }) => [code, currentCode]),
  ]);
  return new Map([...targets].filter(([code]) => !remaining.has(code)));
};

export const recodeDongLists = async (trx, changes) => {
  for (const [table, owner] of Object.entries(DONG_LISTS)) {
    const used = await trx
      .selectFrom(table)
      .select('dongCode')
      .distinct()
      .execute();
    for (const { dongCode } of used.filter(row => changes.has(row.dongCode))) {
      const newCode = changes.get(dongCode);
      const alreadyThere = trx
        .selectFrom(table)
        .select(owner)
        .where('dongCode', '=', newCode);
      await trx
        .updateTable(table)
        .set({ dongCode: newCode })
        .where('dongCode', '=', dongCode)
        .where(owner, 'not in', alreadyThere)
        .execute();
      await trx.deleteFrom(table).where('dongCode', '=', dongCode).execute();
    }
  }
};
