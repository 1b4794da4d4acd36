import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isWholeCode, readInvitationCode } from '@owners/rules';
import { fetchInvitation } from '../api/calls';
import { EVERYONE } from '../api/queryClient';

/**
 * An invitation's code, from its link or as it is typed. `typed` is null until the field is asked for.
 * `invitee` is whom the code is for, and stays when the code is dropped, since it filled the form in.
 */
export const useInvitation = (linked) => {
  const [typed, setTyped] = useState(linked || null);
  const [asked, setAsked] = useState(linked);
  const [invitee, setInvitee] = useState(null);
  const code = readInvitationCode(typed ?? '');
  const query = useQuery({
    queryKey: ['invitation', code, EVERYONE],
    queryFn: () => fetchInvitation(code),
    // A good code is asked about once, since joining uses it up.
    enabled: ({ state }) => !state.data && Boolean(code) && (isWholeCode(code) || code === asked),
    gcTime: 0,
  });
  if (query.data && query.data !== invitee) setInvitee(query.data);
  return {
    typed,
    setTyped,
    code,
    invitee,
    confirmed: query.data,
    error: query.error,
    busy: query.isFetching,
    lookUp: () => (query.error ? query.refetch() : setAsked(code)),
  };
};
