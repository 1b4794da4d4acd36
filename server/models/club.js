export const readClub = async (db) => {
  const club = await db('club').first('name', 'contact', 'rules', 'demo');
  return { ...club, demo: Boolean(club.demo) };
};

export const updateClub = (db, changes) => db('club').update({ id: 1, ...changes });

export const readRestoreNotice = async (db) =>
  JSON.parse((await db('club').first('restore_notice')).restore_notice);

export const setRestoreNotice = (db, notice) =>
  db('club').update({ restore_notice: notice && JSON.stringify(notice) });
