import { firstLineOf } from '@/domain/directory/project';
import type { DocumentContext, PublicHeader } from '@/domain/documents/fields';
import { isForClient } from '@/domain/documents/kinds';
import type { Passage, Printable } from '@/domain/documents/printable';

import { linesOf, type Reader } from './reader';

/** What a document is called, and whom it is for. */
export type Addressing = Pick<Printable, 'heading' | 'title' | 'name' | 'parties'> & {
  email: string;
};

/** An estimate for its client, or a list for the office. */
export function addressedInFull(
  header: PublicHeader,
  context: DocumentContext,
  reader: Reader,
): Addressing {
  const { t } = reader;
  const { client, project } = context;
  const isForTheClient = isForClient(header);
  const heading = t(`common.kinds.${header.kind}`);
  const title = header.title === heading ? '' : header.title;
  const clientLines = linesOf(
    client.name,
    client.company !== client.name && client.company,
    client.address,
    taxNumberLine(client.taxNumber, reader),
  );
  const isDeliveredToSite = !header.willCollect && header.deliveryAddress === project.siteAddress;
  const name = `${header.number ?? heading} ${title || project.name}`;
  return {
    heading,
    title,
    // The office's copy names the client, so its file must not pass for the supplier's.
    name: isForTheClient ? name : `${t('printed.officeCopy')} ${name}`,
    email: isForTheClient ? client.email : '',
    parties: [
      { label: t('printed.client'), lines: clientLines },
      { label: t('printed.project'), lines: projectLines(project) },
      ...(isForTheClient ? [] : orderParties(header, reader).slice(0, isDeliveredToSite ? 1 : 2)),
    ],
  };
}

/** Nothing of the client but the delivery address. The title is left out, as it often names them. */
export function addressedToSupplier(header: PublicHeader, reader: Reader): Addressing {
  const heading = reader.t('printed.purchaseOrder');
  return {
    heading,
    title: '',
    name: `${header.number ?? heading} ${header.supplier || heading}`,
    email: header.supplierEmail,
    parties: orderParties(header, reader),
  };
}

/** A project is often named after its street, which is then written once. */
function projectLines({ name, siteAddress }: DocumentContext['project']): string[] {
  return linesOf(name !== firstLineOf(siteAddress) && name, siteAddress);
}

function orderParties(header: PublicHeader, { t }: Reader): Passage[] {
  const delivery = header.willCollect ? t('printed.weCollect') : header.deliveryAddress;
  return [
    { label: t('printed.supplier'), lines: linesOf(header.supplier, header.supplierEmail) },
    { label: t('printed.delivery'), lines: linesOf(delivery) },
  ];
}

export function taxNumberLine(number: string, { t }: Reader): string {
  return number && t('printed.taxNumber', { number });
}
