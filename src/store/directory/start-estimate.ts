import { BLANK_CLIENT } from '@/domain/directory/client';
import { BLANK_PROJECT, defaultProjectName } from '@/domain/directory/project';
import type { Line } from '@/domain/documents/line';

import type { Transaction } from '../db/store';
import { createDocument, type NewDocument } from '../documents/create';
import { completeClient, createClient } from './clients';
import { createProject, getProject } from './projects';

/** An id names a record that exists; with null, one is made from the fields that follow it. */
export interface EstimateStart {
  clientId: string | null;
  clientName: string;
  phone: string;
  email: string;
  projectId: string | null;
  projectName: string;
  siteAddress: string;
}

export const BLANK_START: EstimateStart = {
  clientId: null,
  clientName: '',
  phone: '',
  email: '',
  projectId: null,
  projectName: '',
  siteAddress: '',
};

/** An estimate with whatever it lacks of a client and a project: all of them, or none. */
export async function startEstimate(
  tx: Transaction,
  start: EstimateStart,
  fields: Partial<NewDocument> = {},
  lines: readonly Line[] = [],
): Promise<string> {
  const { clientId, phone, email } = start;
  if (clientId) await completeClient(tx, clientId, { phone, email });
  const projectId = start.projectId ?? (await startProject(tx, start));
  const { name } = await getProject(tx.db, projectId);
  return createDocument(tx, { projectId, kind: 'estimate', title: name, ...fields }, lines);
}

async function startProject(tx: Transaction, start: EstimateStart) {
  const { clientName, phone, email, siteAddress } = start;
  const newClient = { ...BLANK_CLIENT, name: clientName, phone, email, address: siteAddress };
  return createProject(tx, {
    ...BLANK_PROJECT,
    clientId: start.clientId ?? (await createClient(tx, newClient)),
    name: start.projectName || defaultProjectName(clientName, siteAddress),
    siteAddress,
  });
}
