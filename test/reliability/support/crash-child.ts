import { writeSync } from 'node:fs';

import { runWork } from './crash-work';

const [name, folder] = process.argv.slice(2);
void runWork(name, folder, () => writeSync(process.stdout.fd, '.'));
