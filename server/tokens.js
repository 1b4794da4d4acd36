import { hash, randomBytes } from 'node:crypto';

export const randomId = () => randomBytes(12).toString('hex');
export const randomToken = () => randomBytes(32).toString('base64url');
export const digest = (text) => hash('sha256', text, 'base64url');
