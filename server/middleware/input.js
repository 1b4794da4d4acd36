import { promisify } from 'node:util';
import express from 'express';
import { LIMITS } from '#rules';
import { refuseFields } from '../refusal.js';
import { validate } from '../schemas/validate.js';

const anyType = () => true;
const readJson = promisify(express.json({ limit: '32kb', type: anyType, inflate: false }));
const readUpload = promisify(
  express.raw({ limit: LIMITS.importBytes, type: anyType, inflate: false }),
);

export const readBody = async (route, request, response) => {
  if (route.upload) {
    await readUpload(request, response);
    return request.body ?? Buffer.alloc(0);
  }
  await readJson(request, response);
  return validate(route.body, request.body ?? {}, route.refusals);
};

export const readRetryKey = (request) => {
  const key = request.headers['idempotency-key'];
  if (key?.length > 255) throw refuseFields({ 'Idempotency-Key': 'too_long' });
  return key;
};
