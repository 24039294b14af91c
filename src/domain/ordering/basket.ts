// Choosing a supplier for each material so that goods and deliveries together cost the least.

/** Amounts are in the currency's smallest unit. */
export interface Bid {
  supplier: string;
  amount: number;
}

export interface DeliveryTerms {
  charge: number;
  /** Infinity where delivery is never free. */
  freeFrom: number;
}

type Terms = ReadonlyMap<string, DeliveryTerms>;

/** The search stops after looking at this many rows, and gives the best that it has found by then. */
const MOST_STEPS = 300_000;

export function subtotalsOf(bids: readonly Bid[]): Map<string, number> {
  const subtotals = new Map<string, number>();
  for (const { supplier, amount } of bids) {
    subtotals.set(supplier, (subtotals.get(supplier) ?? 0) + amount);
  }
  return subtotals;
}

function deliveryFor(supplier: string, subtotal: number, terms: Terms): number {
  const own = terms.get(supplier);
  return own && subtotal < own.freeFrom ? own.charge : 0;
}

export function costOfBasket(subtotals: ReadonlyMap<string, number>, terms: Terms) {
  let [goods, delivery] = [0, 0];
  for (const [supplier, subtotal] of subtotals) {
    goods += subtotal;
    delivery += deliveryFor(supplier, subtotal, terms);
  }
  return { total: goods + delivery, delivery };
}

/**
 * One bid of each row, which has at most one from any supplier. Of equal bids the first wins.
 *
 * It is a branch and bound. Taking the lowest bid of every row is best unless that leaves a supplier
 * charging for delivery. Then there are three ways on: do without them, pay, or move enough to them
 * for delivery to be free.
 */
export function cheapestBasket<Some extends Bid>(
  allRows: readonly (readonly Some[])[],
  terms: Terms,
): Some[] {
  type Rows = readonly (readonly Some[])[];
  let best = { total: Infinity, bids: [] as Some[] };
  let steps = 0;

  function search(rows: Rows, paid: readonly string[], free: readonly string[], limit: number) {
    steps += rows.length;
    const bids = rows.map((row) => row[0]);
    if (!bids.every((bid) => bid !== undefined)) return;
    const subtotals = subtotalsOf(bids);
    const { total, delivery } = costOfBasket(subtotals, terms);
    if (total < best.total) best = { total, bids };
    if (steps >= limit) return;

    const topUps = free.flatMap((supplier) => {
      const missing = (terms.get(supplier)?.freeFrom ?? 0) - (subtotals.get(supplier) ?? 0);
      return missing > 0 ? cheapestTopUp(rows, supplier, missing) : [];
    });
    steps += rows.length * topUps.length;
    const charges = paid.reduce((sum, supplier) => sum + (terms.get(supplier)?.charge ?? 0), 0);
    const least = total - delivery + charges + Math.max(0, ...topUps.map(({ extra }) => extra));
    if (least >= best.total) return;

    const [charging] =
      [...subtotals].find(
        ([supplier, subtotal]) =>
          deliveryFor(supplier, subtotal, terms) > 0 &&
          !paid.includes(supplier) &&
          !free.includes(supplier),
      ) ?? [];
    if (charging !== undefined) {
      // Each way gets its share of the steps that are left, so that a long one cannot starve the rest.
      const share = (ways: number) => steps + (limit - steps) / ways;
      const others = rows.map((row) => row.filter((bid) => bid.supplier !== charging));
      search(others, paid, free, share(3));
      search(rows, [...paid, charging], free, share(2));
      search(rows, paid, [...free, charging], limit);
    } else if (topUps[0]) {
      const { supplier, firstRow } = topUps[0];
      for (const isMoved of [true, false]) {
        const decided = rows.map((row, at) =>
          at === firstRow ? row.filter((bid) => (bid.supplier === supplier) === isMoved) : row,
        );
        search(decided, paid, free, limit);
      }
    }
  }

  const sorted = allRows.map((row) => [...row].sort((a, b) => a.amount - b.amount));
  search(sorted, [], [], MOST_STEPS);
  return best.bids;
}

/** The least that it can cost to move that much more to a supplier, if rows could be split, and the row to try first. */
function cheapestTopUp(rows: readonly (readonly Bid[])[], supplier: string, missing: number) {
  const moves: { row: number; amount: number; rate: number }[] = [];
  rows.forEach((bids, row) => {
    const [lowest] = bids;
    const own = bids.find((bid) => bid.supplier === supplier);
    if (!lowest || !own || own === lowest || own.amount === 0) return;
    moves.push({ row, amount: own.amount, rate: (own.amount - lowest.amount) / own.amount });
  });
  moves.sort((a, b) => a.rate - b.rate);

  let [extra, left] = [0, missing];
  for (const { amount, rate } of moves) {
    const moved = Math.min(amount, left);
    extra += moved * rate;
    left -= moved;
  }
  return { supplier, firstRow: moves[0]?.row, extra: left > 0 ? Infinity : Math.floor(extra) };
}
