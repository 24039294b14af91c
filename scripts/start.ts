import { expo } from './lib/expo';

expo(['start', ...process.argv.slice(2)]);
