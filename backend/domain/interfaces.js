import { Refusal } from './refusal.js';

const refusing = ({ methods, absent }) =>
  Object.fromEntries(
    methods.map((method) => [method, () => Promise.reject(new Refusal('unavailable', absent))]),
  );

/**
 * Checks that what was handed in has the methods of its interface. One that was not handed in
 * answers every call with its `absent` message, so that nothing pretends to work.
 *
 * @param {Record<string, { methods: string[], absent: string }>} interfaces
 */
export const checkInterfaces = (interfaces, handedIn) =>
  Object.fromEntries(
    Object.entries(interfaces).map(([name, definition]) => {
      const implementation = handedIn[name] ?? refusing(definition);
      const missing = definition.methods.filter(
        (method) => typeof implementation[method] !== 'function',
      );
      if (missing.length > 0) throw new TypeError(`${name} lacks ${missing.join('(), ')}().`);
      return [name, implementation];
    }),
  );
