import { AddTemplateScreen } from './add/add-template-screen';
import { RenameTemplateScreen, SaveTemplateScreen } from './save-template-screen';
import { TemplatesScreen } from './templates-screen';

export const templateRoutes = {
  Templates: { screen: () => TemplatesScreen, path: 'templates' },
  RenameTemplate: { screen: () => RenameTemplateScreen, path: 'templates/:id' },
  SaveTemplate: { screen: () => SaveTemplateScreen, path: 'documents/:id/save-template' },
  AddTemplate: { screen: () => AddTemplateScreen, path: 'documents/:id/add-template' },
};
