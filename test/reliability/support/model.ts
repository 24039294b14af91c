import { fieldsOf } from '@/domain/documents/line';

/** The part of a business that the model follows, as plain objects by id. */
export function modelOf(tables) {
  const byId = (rows, value) => Object.fromEntries(rows.map((row) => [row.id, value(row)]));
  const documents = byId(tables.documents, ({ project_id, parent_id, kind, status, number }) => ({
    projectId: project_id,
    parentId: parent_id,
    kind,
    status,
    number,
    lines: [],
  }));
  for (const line of [...tables.lines].sort((a, b) => a.position - b.position)) {
    documents[line.document_id].lines.push([line.description, line.quantity, line.unit_price]);
  }
  return {
    clients: byId(tables.clients, ({ name }) => name),
    projects: byId(tables.projects, ({ client_id }) => client_id),
    pricelists: byId(tables.pricelists, ({ item_count }) => item_count),
    documents,
  };
}

export const modelLines = (lines) =>
  lines
    .map(fieldsOf)
    .map(({ description, quantity, unitPrice }) => [description, quantity, unitPrice]);

/** The id of any record that passes the test, or undefined. */
export const anyId = (r, records, test = () => true) =>
  r.pick(Object.keys(records).filter((id) => test(records[id], id)));
