import { BackupScreen } from './backup-screen';

export const backupRoutes = {
  Backup: { screen: () => BackupScreen, path: 'backup' },
};
