import { useData } from '../api/data.js';
import { Loaded, Notice } from './Page.jsx';

/** Holds back what makes links for members until the club's address is known. */
export const WithLinkAddress = ({ children }) => (
  <Loaded query={useData('/club')}>
    {({ address }) => (
      <>
        {!address && (
          <Notice tone="waiting">
            Links that you make here will start with <b>{location.origin}</b>. If members cannot
            open that address, first ask whoever runs the server to set PUBLIC_URL.
          </Notice>
        )}
        {children}
      </>
    )}
  </Loaded>
);
