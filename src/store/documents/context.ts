import type { DocumentContext } from '@/domain/document-context';

import { getClient } from '../clients';
import { getProject } from '../projects';
import { getSettings } from '../settings';
import type { Database } from '../store';
import { getHeader } from './read';

export async function getDocumentContext(db: Database, id: string): Promise<DocumentContext> {
  const { projectId, parentId } = await getHeader(db, id);
  const { companyName, headerLines, taxNumber } = await getSettings(db);
  const project = await getProject(db, projectId);
  return {
    company: { companyName, headerLines, taxNumber },
    project,
    client: await getClient(db, project.clientId),
    parent: parentId ? await getHeader(db, parentId) : null,
  };
}
