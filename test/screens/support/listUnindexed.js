// A process of its own, because isIndexed needs import.meta, which Jest does not give it.
import { json } from 'node:stream/consumers';

import { isIndexed } from '../../support/indexes.js';

const queries = await json(process.stdin);
console.log(JSON.stringify(queries.filter((query) => !isIndexed(query))));
