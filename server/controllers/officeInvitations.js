import { numberSearchedFor } from '#rules';
import { importMemberList } from '../import/index.js';
import * as invitations from '../models/invitations.js';
import { orNotFound } from '../refusal.js';
import { fold } from '../search/fold.js';
import * as inviting from '../services/invitations.js';
import { importingWith } from './officeImport.js';

export const list = ({ db }, { query: { search = '', ...query } }) =>
  invitations.list(db, {
    ...query,
    vin_number: numberSearchedFor(search),
    words: search.split(/\s+/).map(fold).filter(Boolean),
  });

export const invite = (context, { body, administrator }) =>
  context.write(async (trx) => (await inviting.invite(trx, administrator.login_id, [body]))[0]);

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
      await invitations.all(trx, body.status),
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
