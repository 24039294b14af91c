import { CopyToProjectScreen } from './copy-to-project-screen';
import { ProjectFormScreen } from './project-form-screen';
import { ProjectScreen } from './project-screen';
import { ProjectsScreen } from './projects-screen';
import { RecentlyDeletedScreen } from './recently-deleted-screen';

export const projectRoutes = {
  Projects: { screen: () => ProjectsScreen, path: 'projects' },
  Project: { screen: () => ProjectScreen, path: 'projects/:id' },
  ProjectForm: { screen: () => ProjectFormScreen, path: 'project-form' },
  RecentlyDeleted: { screen: () => RecentlyDeletedScreen, path: 'recently-deleted' },
  CopyToProject: { screen: () => CopyToProjectScreen, path: 'copy/:id' },
};
