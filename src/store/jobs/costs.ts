import type { Job } from './job';

type JobLine = Job['lines'][number];

/** The price that a line was picked at goes too, as it shows what was given away in negotiating. */
const NO_COSTS = { cost: null, sourceCost: null, sourcePrice: null };

/** Leaves out all that tells what the work costs, as private notes may. A list's prices are costs. */
export function withoutCosts(job: Job): Job {
  const listIds = listIdsOf(job);
  const sentCopies = job.sentCopies.filter(({ documentId }) => !listIds.has(documentId));
  const logoIds = new Set(sentCopies.map(({ logoId }) => logoId));
  return {
    ...job,
    clients: job.clients.map((client) => ({ ...client, notes: '' })),
    projects: job.projects.map((project) => ({ ...project, notes: '' })),
    lines: job.lines.map((line) => ({
      ...line,
      ...NO_COSTS,
      unitPrice: listIds.has(line.documentId) ? null : line.unitPrice,
    })),
    sentCopies,
    logos: job.logos.filter(({ id }) => logoIds.has(id)),
    recipes: [],
    orderChoices: [],
  };
}

/** A job that comes back without costs must not wipe out the ones that stayed at home. */
export function withOwnCosts(incoming: Job, own: Job): JobLine[] {
  const listIds = listIdsOf(incoming);
  const ownLines = new Map(own.lines.map((line) => [line.id, line]));
  return incoming.lines.map((line) => {
    const known = ownLines.get(line.id);
    if (known?.unit !== line.unit) return line;
    return {
      ...line,
      cost: line.cost ?? known.cost,
      sourceCost: line.sourceCost ?? known.sourceCost,
      sourcePrice: line.sourcePrice ?? known.sourcePrice,
      unitPrice: line.unitPrice ?? (listIds.has(line.documentId) ? known.unitPrice : null),
    };
  });
}

function listIdsOf({ documents }: Job): Set<string> {
  return new Set(documents.flatMap(({ id, kind }) => (kind === 'estimate' ? [] : id)));
}
