import { installation } from '@/data/installation';
import { useRead } from '@/data/reads';
import { listCopies } from '@/store/backup/snapshots';

const readCopies = () => listCopies(installation);

export function useCopies() {
  return useRead(readCopies);
}
