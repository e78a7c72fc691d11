import { join } from 'node:path';

import { ROOT } from '../../dev/launcher/emulators.js';
import { portsAt } from '../../dev/ports.js';

const offset = Number(process.env.PORT_OFFSET ?? 10_000);

export const ports = portsAt(offset);
export const directory = join(ROOT, '.test-output', String(offset));
export const webBuild = join(ROOT, 'dev/app/dist', String(offset));
