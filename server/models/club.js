export const readClub = async (db) => {
  const club = await db('club').first('name', 'contact', 'rules', 'demo');
  return { ...club, demo: Boolean(club.demo) };
};

export const updateClub = (db, changes) => db('club').update({ id: 1, ...changes });
