import { isExtraWork, isForSupplier } from '@/domain/documents/kinds';
import { orderStep, roundUpToStep } from '@/domain/ordering/packs';
import { getOrderReview } from '@/store/ordering/order';

import { findRow, firstDifference, linesOf } from '../stored';

/** While none of a job's orders is sent or edited by hand, they ask for just what its review needs. */
export function unsentOrders() {
  const editedByHand = new Set();

  return async ({ before, after: { screen, tables }, read }) => {
    const id = before.screen.documentId;
    const isEdited = firstDifference(linesOf(before.tables, id), linesOf(tables, id));
    if (isEdited && !/^Order/.test(before.screen.route)) editedByHand.add(id);

    const isOnJob = /^(OrderReview|Editor|SendOrder)$/.test(screen.route);
    const inFront = isOnJob && findRow(tables.documents, screen.documentId);
    if (!inFront || (screen.route !== 'OrderReview' && !isForSupplier(inFront))) return;
    // The review of extra work counts it before it is accepted, and the job's orders do not.
    if (isExtraWork(inFront)) return;
    const { lists, plan } = await read(getOrderReview, inFront.id);
    const isUntouched = ({ header }) => header.status === 'draft' && !editedByHand.has(header.id);
    if (lists.length > 0 && lists.every(isUntouched)) return differenceOf(lists, plan);
  };
}

function differenceOf(lists, plan) {
  const needs = plan.suppliers.flatMap((supplier) => supplier.needs);
  const lines = lists.flatMap((list) => list.lines).filter((line) => line.sourceItemId);
  for (const { sourceItemId, description, unit, packSize } of lines) {
    const need = needs.find(({ material }) => material.itemId === sourceItemId);
    const needed = need && !need.isLeftOut ? need.needed : 0;
    const expected = roundUpToStep(needed, orderStep(unit, need?.item?.packSize ?? packSize));
    const ordered = lines
      .filter((line) => line.sourceItemId === sourceItemId)
      .reduce((sum, line) => sum + line.quantity, 0);
    if (ordered !== expected) {
      return `An unsent order has ${ordered / 1000} of ${description}, its review ${expected / 1000}.`;
    }
  }
}
