import { searchInput } from '@sevenish/domain/discover';
import { MAX_PEOPLE_PER_CALL } from '@sevenish/domain/limits';
import * as z from 'zod';

import { removeOldSkips, search } from '../services/discover.js';
import { rebuildIndex } from '../services/indexRebuild.js';
import { getPeople } from '../services/people.js';

const peopleInput = z.strictObject({ personIds: z.array(z.uuid()).max(MAX_PEOPLE_PER_CALL) });

export default {
  // A search holds its regions in memory. More of them at once would not fit in 256 MB.
  options: { concurrency: 5 },
  actions: {
    search: { access: 'member', input: searchInput, run: search },
    people: { access: 'member', input: peopleInput, run: getPeople },
  },
  jobs: {
    removeOldSkips: { schedule: 'every 24 hours', run: removeOldSkips },
    rebuildDiscoverIndex: { schedule: 'every monday 09:00', run: rebuildIndex },
  },
};
