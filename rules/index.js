export * from './checks.js';
export * from './fields.js';
export * from './limits.js';
export * from './text.js';
export * from './vin.js';
