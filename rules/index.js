export * from './checks.js';
export * from './fields.js';
export * from './limits.js';
export * from './members.js';
export * from './socket.js';
export * from './text.js';
export * from './updates.js';
export * from './vin.js';
