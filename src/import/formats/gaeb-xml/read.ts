import type { Bill } from '@/domain/bills/bill';
import type { GaebXmlForm } from '@/domain/bills/trade-form';
import type { Pace } from '@/pacing/pace';

import { checkGaebPhase, currencyOf, oneLine } from '../bill-entries';
import { Body } from './body';
import { all, attribute, find, readElements, textAt } from './elements';
import { amountAt } from './values';

/** Reads GAEB DA XML, whose versions differ in little but their namespace. */
export async function readGaebXml(bytes: Uint8Array, pace: Pace): Promise<Bill> {
  const body = new Body();
  const root = await readElements(bytes, body, pace);
  const namespaces = Object.values(root.attributes);
  const namespace = namespaces.find((value) => value.includes('gaeb.de/GAEB_DA_XML')) ?? '';
  const [project, award] = [find(root, 'PrjInfo'), find(root, 'Award')];
  checkGaebPhase('X', textAt(award, 'DP') || (/DA(\d\d)/.exec(namespace)?.[1] ?? 'ML'));
  await body.resolveLists(pace);

  const info = find(award, 'BoQ', 'BoQInfo');
  const form: GaebXmlForm = {
    format: 'gaeb-xml',
    namespace,
    version: textAt(root, 'GAEBInfo', 'Version'),
    versionDate: textAt(root, 'GAEBInfo', 'VersDate'),
    project: {
      name: textAt(project, 'NamePrj'),
      id: textAt(project, 'PrjID'),
      label: textAt(project, 'LblPrj'),
    },
    award: {
      dataNumber: textAt(award, 'OWN', 'DPNo'),
      awardNumber: textAt(award, 'OWN', 'AwardNo'),
    },
    boq: {
      id: attribute(find(award, 'BoQ'), 'ID'),
      guid: textAt(award, 'AwardInfo', 'BoQID'),
      name: textAt(info, 'Name'),
    },
    breakdown: all(info, 'BoQBkdn').map((level) => ({
      type: textAt(level, 'Type'),
      length: textAt(level, 'Length'),
      isNumeric: textAt(level, 'Num'),
      alignment: textAt(level, 'Alignment'),
    })),
    marks: body.marks,
  };
  return {
    format: 'gaeb-xml',
    title: oneLine(textAt(info, 'LblBoQ') || form.project.label || form.boq.name),
    client: oneLine(textAt(award, 'OWN', 'Address', 'Name1')),
    currency: currencyOf(textAt(award, 'AwardInfo', 'Cur') || textAt(project, 'Cur')),
    statedNet: amountAt(find(info, 'Totals'), 'Total'),
    entries: body.entries.list,
    form,
  };
}
