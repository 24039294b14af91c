import { roundUpToStep } from '@/domain/numbers/decimal';
import { orderStep } from '@/domain/ordering/packs';
import { allNeeds } from '@/domain/ordering/plan';
import { getOrderReview } from '@/store/ordering/review';

import { findRow, firstDifference, linesOf } from '../stored';

/** An unsent order is never behind its review. While none is sent or edited by hand, they hold just what it needs. */
export function unsentOrders() {
  const editedByHand = new Set();

  return async ({ before, after: { screen, tables }, read }) => {
    const id = before.screen.documentId;
    const isEdited = firstDifference(linesOf(before.tables, id), linesOf(tables, id));
    if (isEdited && !/^Order/.test(before.screen.route)) editedByHand.add(id);

    const isOnJob = /^(OrderReview|Editor|SendOrder)$/.test(screen.route);
    const inFront = isOnJob && findRow(tables.documents, screen.documentId);
    if (!inFront) return;
    // The review of unaccepted extra work counts more than the job's orders are for yet.
    const { lists, plan, isBehind } = await read(getOrderReview, inFront.parent_id ?? inFront.id);
    if (isBehind) return 'An unsent order is behind its review.';
    const isUntouched = ({ header }) => header.status === 'draft' && !editedByHand.has(header.id);
    if (lists.length > 0 && lists.every(isUntouched)) return differenceOf(lists, plan);
  };
}

function differenceOf(lists, plan) {
  const needs = allNeeds(plan);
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
