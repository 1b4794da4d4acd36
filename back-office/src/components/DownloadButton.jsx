import { useMutation } from '@tanstack/react-query';
import { download } from '../api/client.js';
import { Failure } from './Page.jsx';

export const DownloadButton = ({ path, params, children }) => {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => download(path, { params }),
  });
  return (
    <>
      <Failure error={error} />
      <button disabled={isPending} onClick={() => mutate()}>
        {children}
      </button>
    </>
  );
};
