export { default as backup } from './backup.json';
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as import } from './import.json';
export { default as sharing } from './sharing.json';
export { default as statuses } from './statuses.json';
export { default as totals } from './totals.json';
export { default as units } from './units.json';
