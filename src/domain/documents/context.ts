import type { Client } from '../directory/client';
import type { Project } from '../directory/project';
import type { Settings } from '../directory/settings';

/** Who and what a document is about. */
export interface DocumentContext {
  company: Pick<Settings, 'companyName' | 'headerLines' | 'taxNumber'>;
  client: Client;
  project: Project;
  /** The estimate that extra work adds to. */
  parent: { number: string | null; title: string } | null;
}
