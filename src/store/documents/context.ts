import type { DocumentContext } from '@/domain/documents/fields';

import type { Database } from '../db/store';
import { getClient } from '../directory/clients';
import { getProject } from '../directory/projects';
import { getSettings } from '../directory/settings';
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
