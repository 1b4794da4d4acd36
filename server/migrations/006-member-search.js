// Names are matched in memory, by the directory's rule, so the stored text is only what is not a name.
export const up = (knex) =>
  knex('members').update({ search_text: knex.raw("login_id || ' ' || coalesce(email_key, '')") });
