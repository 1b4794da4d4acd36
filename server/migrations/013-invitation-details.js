export const up = ({ schema }) =>
  schema.alterTable('invitations', (table) => {
    // A partner's address, and what the club's list already knows of the owner.
    for (const column of ['second_email', 'phone', 'city', 'club']) table.text(column);
  });
