import { StoreError } from '@/store/db/errors';

import { DIRECTORY_OPERATIONS } from './directory-operations';
import { DOCUMENT_OPERATIONS } from './document-operations';
import { survey } from './dump';
import { modelOf } from './model';
import { randomFrom } from './random';

/**
 * What a user can do. Each looks at the business and gives nothing if it does not apply, or a step:
 * `run` is the write with its arguments, `refusal` the error that it must meet, and `effect` what it
 * does to the model.
 */
export const OPERATIONS = { ...DIRECTORY_OPERATIONS, ...DOCUMENT_OPERATIONS };

/** `tables` is the device's survey. */
export function plan(name, { store, newId }, r, tables) {
  return OPERATIONS[name]({ r, store, newId, tables, model: modelOf(tables) });
}

/** Gives the write's result, or the code of the rule that refused it. */
export async function perform({ store }, { run }) {
  try {
    return { result: await store.write(...run) };
  } catch (error) {
    if (!(error instanceof StoreError) || error.code === 'unexpected') throw error.cause ?? error;
    return { refusal: error.code };
  }
}

const BUILDING = Object.keys(OPERATIONS).filter((name) => !/^(delete|remove)|samples/.test(name));

/** Works on the device for a while, doing each thing that builds a business once in each round. */
export async function growBusiness(device, { seed = 1, rounds = 3, words, names = BUILDING } = {}) {
  const r = randomFrom(seed, words);
  for (let round = 0; round < rounds; round++) {
    for (const name of names) {
      const step = await plan(name, device, r, await survey(device));
      if (step) await perform(device, step);
    }
  }
  return device;
}
