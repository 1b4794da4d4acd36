/** Encoded, so that an address cannot carry a subject or a second recipient. */
export const mailto = (address, fields = {}) => {
  const query = Object.entries(fields).map(([name, text]) => `${name}=${encodeURIComponent(text)}`);
  return [`mailto:${address.split('@').map(encodeURIComponent).join('@')}`, query.join('&')]
    .filter(Boolean)
    .join('?');
};

export const MailLink = ({ address }) => (address ? <a href={mailto(address)}>{address}</a> : '—');
