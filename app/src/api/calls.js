import { client } from './client';

const get = (path, params, signal) => client.get(path, { params, signal });
const idempotent = (key) => ({ headers: { 'Idempotency-Key': key } });
// Ids come from links too, and must not be able to name another path.
const part = encodeURIComponent;

export const checkHealth = () => get('/health');
export const fetchClub = () => get('/club');
export const fetchVehicle = (number) => get(`/vehicles/${number}`);
export const fetchLocations = (place) => get('/locations', place);

export const requestToJoin = (request, key) =>
  client.post('/members/join-requests', request, idempotent(key));
export const fetchInvitation = (code) => client.post('/invitations/lookup', { code });
export const signIn = (credentials) => client.post('/auth/login', credentials);
export const resetPassword = (reset) => client.post('/auth/reset', reset);
export const signOut = (token) => client.post('/auth/logout', undefined, { token });

export const fetchMe = (signal, token) => client.get('/me', { signal, token });
export const saveContactDetails = (details) => client.patch('/me', details);
export const changeReleased = (change, token) => client.patch('/me/released', change, { token });
export const changePassword = (passwords) => client.post('/me/password', passwords);
export const deleteAccount = (confirmation) => client.delete('/me', { data: confirmation });
export const giveUpCar = (number, sale) => client.delete(`/me/vins/${number}`, { data: sale });

export const searchDirectory = (query, signal) => get('/directory', query, signal);
export const fetchProfile = (id) => get(`/members/${part(id)}`);

export const fetchMessages = (query, signal) => get('/messages', query, signal);
export const fetchMessage = (id) => get(`/messages/${part(id)}`);
export const fetchThread = ({ id, cursor }, signal) =>
  get(`/messages/${part(id)}/thread`, { cursor }, signal);
export const withdrawMessage = (id) => client.delete(`/messages/${part(id)}`);
export const sendMessage = (message, key) => client.post('/messages', message, idempotent(key));
export const markRead = (ids) => client.post('/messages/read', { ids });
export const reportMessage = (id, report) => client.post(`/messages/${part(id)}/report`, report);

export const fetchBlocks = () => get('/me/blocks');
export const block = (id) => client.put(`/me/blocks/${part(id)}`);
export const unblock = (id) => client.delete(`/me/blocks/${part(id)}`);

export const sendUpdate = (update, key) => client.post('/updates', update, idempotent(key));

export const fetchUpdates = (query, signal) => get('/updates', query, signal);
export const markSeen = (ids) => client.post('/updates/seen', { ids });
