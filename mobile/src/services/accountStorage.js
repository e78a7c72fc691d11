import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

const PREFIX = 'sevenish/';
const FORMAT = 1;

const recordSchema = z.object({
  format: z.literal(FORMAT),
  userId: z.string(),
  savedAt: z.number(),
  value: z.unknown(),
});

const parse = (text) => {
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};

/**
 * What the phone keeps for the signed-in account. Each key is a record of its own that names its
 * owner, so a damaged one is dropped alone. After `load`, reads come from memory.
 */
export const createAccountStorage = (onFault) => {
  const records = new Map();
  let ownerId = null;

  const remove = (keys) => {
    if (keys.length === 0) return;
    keys.forEach((key) => records.delete(key));
    AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)).catch(onFault);
  };

  return {
    /** @returns {Promise<?string>} Whose records were found. */
    load: async () => {
      const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
      const found = (await AsyncStorage.multiGet(names)).map(([name, text]) => [
        name.slice(PREFIX.length),
        parse(text),
      ]);
      const sound = found
        .filter(([, record]) => record)
        .sort(([, one], [, other]) => one.savedAt - other.savedAt);
      sound.forEach(([key, record]) => records.set(key, record));
      remove(found.filter(([, record]) => !record).map(([key]) => key));
      return sound.at(-1)?.[1].userId ?? null;
    },

    /** Removes all that belongs to anyone else. */
    belongTo: (userId) => {
      ownerId = userId;
      remove([...records].filter(([, record]) => record.userId !== userId).map(([key]) => key));
    },

    get: (key) => records.get(key)?.value,

    /** Oldest first. */
    keysIn: (folder) => [...records.keys()].filter((key) => key.startsWith(`${folder}/`)),

    set: async (key, value) => {
      if (!ownerId) return;
      const record = { format: FORMAT, userId: ownerId, savedAt: Date.now(), value };
      records.delete(key);
      records.set(key, record);
      await AsyncStorage.setItem(PREFIX + key, JSON.stringify(record)).catch(onFault);
    },

    remove,
  };
};
