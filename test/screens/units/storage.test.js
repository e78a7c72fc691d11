import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccountStorage } from '@sevenish/mobile/src/services/accountStorage';
import { createCache } from '@sevenish/mobile/src/services/cache';

const onFault = jest.fn();

const launchAs = async (userId) => {
  const storage = createAccountStorage(onFault);
  const lastUserId = await storage.load();
  storage.belongTo(userId);
  return { storage, cache: createCache(storage), lastUserId };
};

beforeEach(() => AsyncStorage.clear());

describe('what the phone keeps', () => {
  it('is there after a restart, and says whose it is', async () => {
    await (await launchAs('ana')).storage.set('draft', 'Hello');
    const { storage, lastUserId } = await launchAs('ana');
    expect([lastUserId, storage.get('draft')]).toEqual(['ana', 'Hello']);
  });

  it('is wiped when someone else signs in', async () => {
    await (await launchAs('ana')).storage.set('draft', 'Hello');
    expect((await launchAs('ben')).storage.get('draft')).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('is wiped at sign-out, takes nothing after it, and leaves other keys alone', async () => {
    await AsyncStorage.setItem('firebase:heartbeat', 'not ours');
    const { storage } = await launchAs('ana');
    await storage.set('draft', 'Hello');
    storage.belongTo(null);
    await storage.set('late', 'An answer that came after');
    expect(await AsyncStorage.getAllKeys()).toEqual(['firebase:heartbeat']);
  });

  it.each([
    ['is cut short', (text) => text.slice(0, -5)],
    ['has another format', (text) => JSON.stringify({ ...JSON.parse(text), format: -1 })],
    ['is not a record', () => 'null'],
  ])('loses only the one record that %s', async (_, damage) => {
    const before = (await launchAs('ana')).storage;
    await before.set('damaged', 1);
    const [key] = await AsyncStorage.getAllKeys();
    await before.set('sound', 2);
    await AsyncStorage.setItem(key, damage(await AsyncStorage.getItem(key)));

    const { storage } = await launchAs('ana');
    expect([storage.get('damaged'), storage.get('sound')]).toEqual([undefined, 2]);
    expect(await AsyncStorage.getItem(key)).toBeNull();
  });

  it('stays in memory when the disk is full, and the fault is reported', async () => {
    const full = new Error('The disk is full.');
    const { storage } = await launchAs('ana');
    AsyncStorage.setItem.mockRejectedValueOnce(full);
    await storage.set('draft', 'Hello');
    expect(storage.get('draft')).toBe('Hello');
    expect(onFault).toHaveBeenCalledWith(full);
  });
});

describe('the cache', () => {
  it('keeps the most recently saved copies of each shelf, also over a restart', async () => {
    jest.useFakeTimers();
    const before = (await launchAs('ana')).cache;
    before.put('personal', 'other', 'kept');
    for (const id of ['a', 'b', 'a']) {
      jest.advanceTimersByTime(1);
      before.put('person', id, id, 2);
    }

    const { cache } = await launchAs('ana');
    cache.put('person', 'c', 'c', 2);
    expect(['a', 'b', 'c'].map((id) => cache.get('person', id))).toEqual(['a', undefined, 'c']);
    expect(cache.get('personal', 'other')).toBe('kept');
    expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
  });

  it('forgets a copy of what has gone', async () => {
    const { cache } = await launchAs('ana');
    cache.put('person', 'ben', 'Ben');
    cache.put('person', 'ben', null);
    expect(cache.get('person', 'ben')).toBeUndefined();
  });

  it('can be cleared without losing unsent messages', async () => {
    const { cache, storage } = await launchAs('ana');
    cache.put('person', 'ben', 'Ben');
    await storage.set('outbox', ['Hello']);
    cache.clear();
    expect([cache.get('person', 'ben'), storage.get('outbox')]).toEqual([undefined, ['Hello']]);
  });
});
