import type { Client } from './client';
import type { Project } from './project';
import type { Settings } from './settings';

/** Who and what a document is about. */
export interface DocumentContext {
  company: Pick<Settings, 'companyName' | 'headerLines' | 'taxNumber'>;
  client: Client;
  project: Project;
  /** The estimate that extra work adds to. */
  parent: { number: string | null; title: string } | null;
}
