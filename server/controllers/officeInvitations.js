import { numberSearchedFor } from '#rules';
import { importMemberList } from '../import/index.js';
import * as invitations from '../models/invitations.js';
import { orNotFound } from '../refusal.js';
import { fold } from '../search/fold.js';
import * as inviting from '../services/invitations.js';
import { importingWith } from './officeImport.js';

const filterOf = ({ status, this_week, search = '' }) => ({
  status,
  this_week,
  vin_number: numberSearchedFor(search),
  words: search.split(/\s+/).map(fold).filter(Boolean),
});

export const list = ({ db }, { query }) =>
  invitations.list(db, { ...filterOf(query), cursor: query.cursor });

export const invite = (context, { body, administrator }) =>
  context.write((trx) => inviting.invite(trx, administrator.login_id, body));

export const importList = importingWith(importMemberList);

export const reissue = (context, { params, administrator }) =>
  context.write(async (trx) => {
    const invitation = orNotFound(await invitations.find(trx, params.id));
    return (await inviting.reissue(trx, administrator.login_id, [invitation]))[0];
  });

export const reissueAll = (context, { body, administrator }) =>
  context.write(async (trx) => ({
    items: await inviting.reissue(
      trx,
      administrator.login_id,
      await invitations.allReissuable(trx, filterOf(body)),
    ),
  }));

export const revoke = (context, { params, administrator }) =>
  context.write(async (trx) =>
    inviting.revoke(
      trx,
      administrator.login_id,
      orNotFound(await invitations.find(trx, params.id)),
    ),
  );
