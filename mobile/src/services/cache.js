/** Copies of what the server has, for a quick start and for no signal. Losing them loses nothing. */
export const createCache = (storage) => {
  const keyOf = (shelf, id) => `cache/${shelf}/${id}`;
  const keysOn = (shelf) => storage.keysIn(`cache/${shelf}`);

  return {
    get: (shelf, id) => storage.get(keyOf(shelf, id)),

    all: (shelf) => keysOn(shelf).map(storage.get),

    /** Keeps the `room` newest copies on a shelf. Null removes the copy. */
    put: (shelf, id, value, room = 1) => {
      if (value === null) return storage.remove([keyOf(shelf, id)]);
      storage.set(keyOf(shelf, id), value);
      return storage.remove(keysOn(shelf).slice(0, -room));
    },

    empty: (shelves) => storage.remove(shelves.flatMap(keysOn)),
    clear: () => storage.remove(storage.keysIn('cache')),
  };
};
