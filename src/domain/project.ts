import type { CalendarDate } from './calendar-date';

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
