import type { Bill } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';

import { checkGaebPhase, currencyOf, oneLine } from '../bill-entries';
import { Body } from './body';
import { columns, field, figure, forEachRecord } from './records';

const KEPT_TYPES = ['00', '01', '02', '03', '08', '99'];

export async function readGaeb90(bytes: Uint8Array, pace: Pace): Promise<Bill> {
  const body = new Body();
  const head = new Map<string, string>();
  let records = 0;
  await forEachRecord(bytes, pace, (record) => {
    records++;
    const type = record.slice(0, 2);
    if (type === '00') {
      checkGaebPhase('D', field(record, 11, 12));
      body.setMask(columns(record, 63, 71));
    }
    if (!KEPT_TYPES.includes(type)) body.read(type, record.slice(0, 74));
    else if (!head.has(type)) head.set(type, record);
  });
  body.finish();

  const [opening, closing] = [head.get('00'), head.get('99')];
  if (!opening || !closing) throw new BillRefusal('damaged');
  // Programs miscount one or the other, so only both together show that a part is lost.
  const lacksRecords = Number(field(closing, 75, 80)) > records;
  if (lacksRecords && Number(field(closing, 70, 74)) > body.itemCount) {
    throw new BillRefusal('damaged');
  }
  const text = (type: string, last: number) => oneLine(columns(head.get(type) ?? '', 3, last));
  const [name, project] = [text('01', 42), text('02', 62)];
  return {
    format: 'gaeb-90',
    // The bill's name is often the project's, cut off at 40 letters.
    title: project.startsWith(name) ? project : name,
    client: text('03', 62),
    currency: currencyOf(text('08', 8)),
    statedNet: figure(closing, 3, 14, 2) || null,
    entries: body.entries.list,
    form: { format: 'gaeb-90', head, marks: body.marks },
  };
}
