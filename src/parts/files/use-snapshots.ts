import { installation } from '@/data/installation';
import { useRead } from '@/data/reads';
import { listSnapshots } from '@/store/backup/snapshots';

const readSnapshots = () => listSnapshots(installation);

export function useSnapshots() {
  return useRead(readSnapshots);
}
