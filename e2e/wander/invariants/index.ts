import { clientsHands } from './clients-hands';
import { newLines } from './new-lines';
import { unsentOrders } from './orders';
import { numbersUsedOnce, restartChangesNothing, signedWork } from './records';
import { fieldsKeepKeys, noErrors, totalOnScreen } from './screen';

/**
 * What must hold after every step. Each entry is called once for a walk, so it can remember, and
 * returns a check. The check gets `{ action, before, after, read, faults }`, where `before` and
 * `after` are `{ screen, tables }`, and returns a sentence if something is wrong.
 */
export const INVARIANTS = {
  errors: noErrors,
  typing: fieldsKeepKeys,
  total: totalOnScreen,
  signed: signedWork,
  numbers: numbersUsedOnce,
  restart: restartChangesNothing,
  client: clientsHands,
  orders: unsentOrders,
  lines: newLines,
};
