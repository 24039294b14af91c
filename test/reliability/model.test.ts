import { getOrderReview } from '@/store/ordering/review';

import { sized } from '../size';
import { newDevice, removeDevices } from './support/device';
import { ANY_NEW_NUMBER } from './support/document-operations';
import { expectSame, report, survey } from './support/dump';
import { modelOf } from './support/model';
import { growBusiness, OPERATIONS, perform, plan } from './support/operations';
import { randomFrom } from './support/random';

const SESSIONS = sized(8, 16);
const STEPS = 125;

// Thousands of steps take minutes on a busy machine.
jest.setTimeout(600_000);
afterAll(removeDevices);

test('random operations agree with a simple model and keep every invariant', async () => {
  const succeeded = new Set();
  for (let seed = 1; seed <= SESSIONS; seed++) {
    const device = await growBusiness(await newDevice().launch(), { seed, rounds: 1 });
    const r = randomFrom(seed);
    let before = await survey(device);
    const issued = new Set(heldNumbers(before));
    // Growing the business has set the counters back once.
    const heldOver = new Set(issued);
    const lastSeen = {};
    const senders = new Map(
      before.sent_numbers.map(({ id, document_id }) => [id.toUpperCase(), document_id]),
    );

    for (let done = 0; done < STEPS;) {
      const name = r.pick(Object.keys(OPERATIONS));
      // The samples are many rows, and every step reads them all.
      if (name === 'add the samples' && seed > 2) continue;
      const step = await plan(name, device, r, before);
      if (!step) continue;
      try {
        const outcome = await perform(device, step);
        const after = await survey(device);
        Object.assign(lastSeen, modelOf(before).documents);
        checkOutcome(step, outcome, before, after, { issued, lastSeen });
        await checkInvariants(device, name, step, before, after);
        checkNumbers(name, step, before, after, { issued, heldOver, senders });
        if (!outcome.refusal) succeeded.add(name);
        before = after;
      } catch (error) {
        throw new Error(`Seed ${seed}, step ${done}: ${name}\n${error.message}`);
      }
      done++;
    }
    await device.store.close();
  }
  expect([...succeeded].sort()).toEqual(Object.keys(OPERATIONS).sort());
  report(SESSIONS * STEPS, `random operations of ${succeeded.size} kinds`);
});

function checkOutcome(step, { result, refusal }, before, after, { issued, lastSeen }) {
  if (step.refusal || !step.mayRefuse) expect(refusal).toBe(step.refusal || undefined);
  if (refusal) return expectSame(after, before);

  const [expected, actual] = [modelOf(before), modelOf(after)];
  // Any write may change an unsent order's review. `checkInvariants` sees that it follows.
  for (const id of unsentOrders(after)) {
    const isEdited = step.run[1]?.header?.id === id;
    if (expected.documents[id] && !isEdited)
      expected.documents[id].lines = actual.documents[id].lines;
  }
  if (step.effect === 'adds') return expect(actual).toMatchObject(expected);
  if (step.effect === 'bringsBack') {
    expect(after.deletions.length).toBeLessThan(before.deletions.length);
    // A list is linked to its estimate again, and catches up. All else is as it was last seen.
    for (const id of Object.keys({ ...expected.documents, ...actual.documents })) {
      const free = { parentId: null, ...(unsentOrders(after).includes(id) && { lines: [] }) };
      expectSame({ ...actual.documents[id], ...free }, { ...lastSeen[id], ...free });
    }
    return expect(actual.projects).toMatchObject(expected.projects);
  }
  if (step.effect === 'removes')
    return expect(Object.keys(expected.documents)).toEqual(
      expect.arrayContaining(Object.keys(actual.documents)),
    );
  if (step.effect === 'changesLists') {
    for (const id of result) expected.documents[id] = { ...actual.documents[id], status: 'draft' };
    for (const id of unsentOrders(before)) if (!actual.documents[id]) delete expected.documents[id];
  } else {
    step.effect?.(expected, result);
  }
  for (const [id, document] of Object.entries(expected.documents)) {
    if (document.number === ANY_NEW_NUMBER) {
      document.number = actual.documents[id].number;
      expect(issued).not.toContain(document.number);
      expect(document.number).toMatch(/-2027-\d{4}$/);
      issued.add(document.number);
    }
  }
  expectSame(actual, expected);
}

/**
 * `issued` are the numbers that the counters must not give, `heldOver` those that were in use when the
 * counters were last set back, and `senders` who sent each number.
 */
function checkNumbers(name, step, before, after, { issued, heldOver, senders }) {
  const numbered = after.documents.filter(({ number }) => number !== null);
  const numbers = numbered.map(({ number }) => number.toUpperCase());
  expectSame([...new Set(numbers)], numbers);
  numbered.forEach(({ id, status }, index) => {
    const was = before.documents.find((document) => document.id === id);
    const hasMovedOn = status !== 'draft' && status !== was?.status;
    const isSent = hasMovedOn || (/^(send|number) an? /.test(name) && step.run[1] === id);
    expectSame(senders.get(numbers[index]) ?? id, id);
    if (isSent) senders.set(numbers[index], id);
  });

  // The counter steps back for extra work that is emptied, or goes while it is empty.
  for (const { id, kind, number } of before.documents) {
    const hasLines = (tables) => tables.lines.some((line) => line.document_id === id);
    const isKept = numbered.some((document) => document.id === id);
    const isGone = !after.documents.some((document) => document.id === id);
    if (kind === 'extra' && !isKept && !hasLines(isGone ? before : after)) issued.delete(number);
  }

  const held = heldNumbers(after);
  if (step.freesUnsentNumbers) {
    issued.clear();
    for (const number of held) heldOver.add(number);
  }
  for (const number of held) issued.add(number);
  // A counter that was set back passes over a draft's number only for as long as the draft has it.
  for (const number of heldOver) {
    if (held.includes(number) || senders.has(number.toUpperCase())) continue;
    issued.delete(number);
    heldOver.delete(number);
  }
}

/** A document in "Recently deleted" keeps its number. */
const heldNumbers = ({ documents, deletions }) => [
  ...documents.flatMap(({ number }) => number ?? []),
  ...deletions.flatMap(({ numbers }) => JSON.parse(numbers)),
];

function unsentOrders({ documents, order_records }) {
  const isMadeFromReview = (id) => order_records.some((record) => record.id === id);
  return documents
    .filter(({ id, status, parent_id }) => status === 'draft' && parent_id && isMadeFromReview(id))
    .map(({ id }) => id);
}

async function checkInvariants({ store }, name, step, before, after) {
  expectSame(await store.borrow((live) => live.query('PRAGMA foreign_key_check')), []);
  const countOf = ({ id }) => after.items.filter((item) => item.pricelist_id === id).length;
  expectSame(
    after.pricelists.map(countOf),
    after.pricelists.map((list) => list.item_count),
  );
  const following = unsentOrders(after);
  const othersIn = ({ documents, lines }) => [
    documents.filter(({ id }) => !following.includes(id)),
    lines.filter((line) => !following.includes(line.document_id)),
  ];
  if (step.sparesLines) expectSame(othersIn(after), othersIn(before));
  if (step.sparesAllButDrafts) {
    const settled = ({ documents }) =>
      documents.filter(({ kind, status }) => status !== 'draft' || kind === 'extra');
    expectSame(settled(after), settled(before));
  }
  // An edit by hand is a difference that the order takes in at the next change.
  if (!following.includes(step.run[1]?.header?.id)) {
    for (const id of following) expect((await store.read(getOrderReview, id)).isBehind).toBe(false);
  }

  for (const { id } of before.documents.filter(({ status }) => status === 'accepted')) {
    const [was, is] = [before, after].map(({ documents, lines }) => ({
      header: documents.find((document) => document.id === id),
      lines: lines.filter((line) => line.document_id === id),
    }));
    if (!is.header) expect(name).toMatch(/^delete an? (project|document|estimate)/);
    else if (is.header.status === 'accepted') expectSame(is, was);
    else expect([name, is.header.signature]).toEqual(['change a status', null]);
  }
}
