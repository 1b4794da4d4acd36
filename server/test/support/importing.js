import { clubFor, readAll } from './index.js';

/** A club with short ways to send it a file, and to read back what it holds. */
export const importer = async (t) => {
  const club = await clubFor(t, { onDisk: true });
  const send = (file, query = '') => club.office.post(`/admin/import?${query}`, Buffer.from(file));
  return {
    ...club,
    send,
    preview: async (file, query = '') => (await send(file, `dry_run=true&${query}`)).body,
    exported: async () => (await club.office.read('/admin/export')).toString(),
    cars: async () =>
      (await readAll(club.office, '/admin/vehicles?')).map(({ updated_at, ...car }) => car),
  };
};

export const withoutVersions = (csv) => csv.replace(/,(row_version|v[\da-f]{12})(?=\r\n)/g, '');
