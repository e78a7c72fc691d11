import { createHmac } from 'node:crypto';

/** Stands in for a contact, a code or an address. Without the key it cannot be guessed back. */
export const keyedHash = ({ settings }, ...parts) =>
  createHmac('sha256', settings.hashKey).update(JSON.stringify(parts)).digest('hex');
