import { Refusal } from '@sevenish/domain/refusal';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { noAnswer, withDeadline } from './deadline';

// The SDK also says "internal" when nothing answered, so the server marks its own faults.
const toRefusal = ({ details }) => {
  if (details?.reason) return new Refusal(details.reason, details.message, details);
  return details?.isFault
    ? new Refusal('unavailable', 'Something went wrong on our side. Please try again.')
    : noAnswer();
};

const answerOf = (request, wait) =>
  withDeadline(
    request.catch((error) => Promise.reject(toRefusal(error))),
    wait,
  );

/** Cloud Functions and the Auth session. Every failure is a Refusal. */
export const createServer = ({ auth, functions }) => ({
  call: async (name, data, wait) =>
    (await answerOf(httpsCallable(functions, name)(data), wait)).data,
  signIn: (token) => answerOf(signInWithCustomToken(auth, token)),
  signOut: () => signOut(auth),
  onSessionChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

  /** A token that was issued before a role was granted does not carry it. */
  claimRole: async (role) => {
    await auth.authStateReady();
    const { claims } = await answerOf(auth.currentUser.getIdTokenResult());
    if (claims.role !== role) await answerOf(auth.currentUser.getIdToken(true));
  },
});
