import { routes } from './index.js';

/** The first parts of the API's paths, such as "/vehicles". No page is served under them. */
export const API_ROOTS = [...new Set(routes.map(({ path }) => `/${path.split('/')[1]}`))];
