import { eq } from 'drizzle-orm';

import type { DocumentContext } from '@/domain/documents/fields';

import { found } from '../db/errors';
import type { Database } from '../db/store';
import { clients, documents, projects, settings } from '../schema';
import { getHeader } from './read';

export async function getDocumentContext(db: Database, id: string): Promise<DocumentContext> {
  const { companyName, headerLines, taxNumber } = settings;
  const { parentId, ...context } = found(
    await db
      .select({
        company: { companyName, headerLines, taxNumber },
        project: projects,
        client: clients,
        parentId: documents.parentId,
      })
      .from(documents)
      .innerJoin(projects, eq(projects.id, documents.projectId))
      .innerJoin(clients, eq(clients.id, projects.clientId))
      .crossJoin(settings)
      .where(eq(documents.id, id))
      .get(),
  );
  return { ...context, parent: parentId ? await getHeader(db, parentId) : null };
}
