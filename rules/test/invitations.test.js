import assert from 'node:assert/strict';
import test from 'node:test';
import { readInvitationCode } from '../index.js';

const CODE = 'ABCD-2345-EFGH-6789';
const LINK = `https://owners.example.org/join#${CODE}`;

test('a code is read from its link, whatever a mail program did to that', () => {
  for (const typed of [
    ` ${CODE} `,
    LINK,
    ...['%3E', '%20', '?mc_cid=1', '.', '%'].flatMap((ending) => [LINK + ending, CODE + ending]),
    LINK.replace('#', '%23'),
    LINK.replace('#', '?utm_source=mail#'),
    `https://safe.example/?id=84df9e7f-e9f6-40af-b435-aaaaaaaaaaaa&url=${encodeURIComponent(LINK)}&a=1`,
  ]) {
    assert.equal(readInvitationCode(typed), CODE, typed);
  }
});
