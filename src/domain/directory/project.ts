import type { CalendarDate } from '../numbers/calendar-date';

export const PROJECT_STATUSES = ['prospect', 'active', 'completed', 'cancelled'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface ProjectFields {
  clientId: string;
  name: string;
  siteAddress: string;
  status: ProjectStatus;
  startDate: CalendarDate | null;
  notes: string;
}

export interface Project extends ProjectFields {
  id: string;
}

export const BLANK_PROJECT: ProjectFields = {
  clientId: '',
  name: '',
  siteAddress: '',
  status: 'prospect',
  startDate: null,
  notes: '',
};

export function firstLineOf(address: string): string {
  return address.trim().split('\n', 1).join('').trim();
}

/** Builders know a job by its street, or failing that by its client. */
export function defaultProjectName(clientName: string, siteAddress: string): string {
  return firstLineOf(siteAddress) || clientName.trim();
}
