const CODE = /[a-z\d]{4}(-[a-z\d]{4}){3}/i;

// Not decodeURIComponent, which refuses a link that was cut short. Twice, for a link inside a link.
const unescaped = (text) =>
  text.replace(/%(25)*([\da-f]{2})/gi, (_, __, hex) => String.fromCharCode(parseInt(hex, 16)));

/** The code in an invitation's link, whatever a mail program has added to it or escaped in it. */
export const codeInLink = (link) => {
  const [, after] = unescaped(link).match(/(?:^|\/)join[^#]*#(.+)/s) ?? [];
  return after && (after.match(CODE)?.[0] ?? after.match(/[\w-]*/)[0]);
};

/** The code in what was typed or pasted, which may be the whole link. */
export const readInvitationCode = (typed) =>
  codeInLink(typed) || (unescaped(typed).match(CODE)?.[0] ?? typed.trim());

export const isWholeCode = (code) => code.replace(/[^a-z\d]/gi, '').length === 16;
