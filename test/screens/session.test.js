import { createFirebase } from '@sevenish/mobile/src/services/firebase';
import { createServer } from '@sevenish/mobile/src/services/server';
import { deleteApp, getApps } from 'firebase/app';

// Auth is the real SDK, in its React Native build. Only Google's answers are made up.
jest.mock('firebase/firestore', () => ({ getFirestore: () => {} }));
jest.mock('firebase/functions', () => ({ getFunctions: () => {} }));

// Auth leaves its time-out running after a request fails.
jest.useFakeTimers({ advanceTimers: true });

const claims = Buffer.from(JSON.stringify({ sub: 'mia', iat: 0, exp: 3600 })).toString('base64url');
const SIGNED_IN = {
  idToken: `header.${claims}.signature`,
  refreshToken: 'refresh',
  expiresIn: '3600',
};

const answerAsGoogle = async (url) => ({
  ok: true,
  json: async () => (url.includes('accounts:lookup') ? { users: [{ localId: 'mia' }] } : SIGNED_IN),
});

const launch = async () => {
  await Promise.all(getApps().map(deleteApp));
  const server = createServer(createFirebase({ apiKey: 'key', projectId: 'demo-sevenish' }));
  return { server, userId: await new Promise(server.onSessionChange) };
};

describe('a session on a phone', () => {
  it('outlasts a restart, also with no connection, until its owner signs out', async () => {
    globalThis.fetch = jest.fn(answerAsGoogle);
    const first = await launch();
    expect(first.userId).toBeNull();
    await first.server.signIn('custom token');

    fetch.mockRejectedValue(new TypeError('Network request failed'));
    const second = await launch();
    expect(second.userId).toBe('mia');

    await second.server.signOut();
    expect((await launch()).userId).toBeNull();
  });
});
