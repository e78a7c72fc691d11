import { ME } from './samples';

/**
 * The app's `server`. `answers` holds, under "feature.action", a result or a function that makes
 * one. Any other action succeeds and changes nothing.
 */
export const createFakeServer = (answers, userId) => {
  const calls = [];
  let onSession;

  return {
    answers,
    sent: (name) => calls.filter((call) => call.name === name).map(({ input }) => input),

    call: async (feature, data) => {
      const [name, input] = data.action
        ? [`${feature}.${data.action}`, data.input]
        : [feature, data];
      calls.push({ name, input });
      const result = await (typeof answers[name] === 'function'
        ? answers[name](input)
        : answers[name]);
      return data.action ? { result, serverTime: Date.now() } : result;
    },
    signIn: async () => onSession(ME),
    signOut: async () => onSession(null),
    onSessionChange: (listener) => {
      onSession = listener;
      listener(userId);
      return () => {};
    },
    claimRole: async () => {},
  };
};
