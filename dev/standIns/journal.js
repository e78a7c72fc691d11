import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';

/** A list in a file. The stand-ins run in several processes, which share nothing but the disk. */
export const openJournal = (file) => ({
  add: (entry) => appendFileSync(file, `${JSON.stringify(entry)}\n`),
  all: () =>
    readFileSync(file, { encoding: 'utf8', flag: 'a+' })
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line)),
  clear: () => writeFileSync(file, ''),
});
