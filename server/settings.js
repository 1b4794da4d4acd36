import { resolve } from 'node:path';
import proxyAddr from 'proxy-addr';
import { z } from 'zod';

const whole = (least, most) => z.coerce.number().int().min(least).max(most);
const list = z.string().transform((text) => text.split(',').map((part) => part.trim()));

// Express's own reader of these, which spares every command the loading of Express.
const proxies = list.refine((addresses) => {
  try {
    return proxyAddr.compile(addresses);
  } catch {
    return false;
  }
});
const origin = z.string().refine((text) => URL.canParse(text) && new URL(text).origin === text);

const SETTINGS = {
  PORT: [whole(0, 65535).default(3000), 'a port number, such as 3000'],
  HOST: [
    z
      .string()
      .regex(/^[\w.:%-]+$/)
      .default('127.0.0.1'),
    'an address, such as 127.0.0.1',
  ],
  DATA_DIR: [
    z
      .string()
      .prefault('data')
      .transform((path) => resolve(path)),
    'a folder',
  ],
  TRUST_PROXY: [
    z.union([whole(0, 9), proxies]).default(0),
    'the number of proxies in front, or their addresses, such as 1 or loopback',
  ],
  CORS_ORIGINS: [
    list.pipe(z.array(origin)).default([]),
    'origins separated by commas, such as https://club.example',
  ],
  JOIN_LIMIT: [whole(1, 1e12).default(200), 'a whole number above 0'],
  DIRECTORY_LIMIT: [whole(1, 1e12).default(300), 'a whole number above 0'],
};

export const readSettings = (environment) => ({
  folderIsChosen: Boolean(environment.DATA_DIR?.trim()),
  ...Object.fromEntries(
    Object.entries(SETTINGS).map(([name, [schema, expected]]) => {
      const { success, data } = schema.safeParse(environment[name]?.trim() || undefined);
      if (!success) throw new Error(`${name} must be ${expected}, not "${environment[name]}".`);
      return [name, data];
    }),
  ),
});
