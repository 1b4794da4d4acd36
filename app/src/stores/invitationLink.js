import { create } from 'zustand';
import { codeInLink } from '@owners/rules';

/**
 * The code of the invitation link that was opened last, or ''. It is never put in a screen's
 * address.
 */
export const useLinkedCode = create(() => '');

/** Says whether `link` is an invitation's. */
export const noteLink = (link) => {
  const code = codeInLink(link);
  if (code) useLinkedCode.setState(code, true);
  return Boolean(code);
};
