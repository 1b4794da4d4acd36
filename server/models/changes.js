// Each write to data that the server keeps in memory leaves a note here, in the same transaction,
// so that the server also learns of what an import or the command line did.

export const noteChange = (db, kind, key = null) =>
  db('changes').insert({ kind, key: key === null ? null : String(key) });

export const changesAfter = (db, seq) => db('changes').where('seq', '>', seq).orderBy('seq');

export const latestChange = async (db) => (await db('changes').max({ seq: 'seq' }))[0].seq ?? 0;

export const forgetChanges = (db, upTo) => db('changes').where('seq', '<=', upTo).delete();
