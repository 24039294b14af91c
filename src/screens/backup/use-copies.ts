import { listCopies } from '@/store/backup/copies';

import { useRead } from '../common/store';
import { installation } from '../start/installation';

const readCopies = () => listCopies(installation);

export function useCopies() {
  return useRead(readCopies);
}
