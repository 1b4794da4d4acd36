import { existsSync, readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { resolve, sep } from 'node:path';
import { parseEnv } from 'node:util';
import proxyAddr from 'proxy-addr';
import { z } from 'zod';

const whole = (least, most) => z.coerce.number().int().min(least).max(most);
const folder = z.string().transform((path) => resolve(path));
const list = z.string().transform((text) => text.split(',').map((part) => part.trim()));

// This is the library that Express reads the setting with, so no command needs to load Express.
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
  DATA_DIR: [folder.prefault('data'), 'a folder'],
  BACKUP_COPY_DIR: [folder.optional(), 'a folder'],
  PUBLIC_URL: [
    z
      .string()
      .transform((text) => text.replace(/\/$/, ''))
      .pipe(origin.startsWith('http'))
      .optional(),
    'the club’s address with no path, such as https://owners.example.org',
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
  IOS_APP_ID: [
    z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
      .optional(),
    'a team ID and a bundle ID, such as ABCDE12345.org.example.owners',
  ],
  ANDROID_APP_ID: [
    z
      .string()
      .regex(/^\w+(\.\w+)+$/)
      .optional(),
    'a package name, such as org.example.owners',
  ],
  ANDROID_FINGERPRINTS: [
    list
      .pipe(
        z.array(
          z
            .string()
            .toUpperCase()
            .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
        ),
      )
      .default([]),
    'the SHA-256 fingerprints of the app’s signing certificates, separated by commas',
  ],
};

export const SETTING_NAMES = Object.keys(SETTINGS);

/** Where the recipe that `setup` prints puts the service's settings. */
export const INSTALLED_SETTINGS = '/etc/vehicle-owners-directory/settings.env';

/**
 * A command that names no data folder is about the club that is installed here, if there is one.
 */
export const withInstalledSettings = (environment) => {
  const file = environment.SETTINGS_FILE ?? (existsSync(INSTALLED_SETTINGS) && INSTALLED_SETTINGS);
  if (environment.DATA_DIR || !file) return environment;
  return { ...parseEnv(readFileSync(file, 'utf8')), ...environment };
};

export const readSettings = (environment) => {
  const settings = Object.fromEntries(
    Object.entries(SETTINGS).map(([name, [schema, expected]]) => {
      const { success, data } = schema.safeParse(environment[name]?.trim() || undefined);
      if (!success) throw new Error(`${name} must be ${expected}, not "${environment[name]}".`);
      return [name, data];
    }),
  );
  if (`${settings.BACKUP_COPY_DIR}${sep}`.startsWith(settings.DATA_DIR + sep)) {
    throw new Error(
      'BACKUP_COPY_DIR must be outside the data folder, and should be on another disk.',
    );
  }
  if (settings.ANDROID_APP_ID && settings.ANDROID_FINGERPRINTS.length === 0) {
    throw new Error('ANDROID_APP_ID needs ANDROID_FINGERPRINTS too.');
  }
  return { ...settings, folderIsChosen: Boolean(environment.DATA_DIR?.trim()) };
};

/** Where this machine reaches its own server. */
export const localAddress = (host, port) => {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
};
