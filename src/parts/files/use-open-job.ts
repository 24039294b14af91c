import { installation } from '@/data/installation';
import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import type { Translate } from '@/i18n/translator';
import { pickFile } from '@/platform/pick-file';
import { checkSize } from '@/store/backup/sealed-file';
import { openJobFile } from '@/store/jobs/job-file';
import { type Arrival, previewArrival, takeInJob } from '@/store/jobs/receive';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { useFileWork } from './use-file-work';

export function useOpenJob() {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const work = useFileWork('job');

  return async () => {
    const file = await pickFile();
    if (!file) return;
    const opened = await work(t('backup.checking'), async (pace) => {
      checkSize('job', file.size);
      const job = await openJobFile(installation, await file.read(), pace);
      return { job, arrival: await previewArrival(store, job) };
    });
    if (!opened) return;

    const { job, arrival } = opened;
    if (arrival.age === 'same') {
      showToast({ message: t('backup.job.alreadyHere') });
    } else {
      if (!(await dialogs.confirm(question(arrival, t)))) return;
      await work(arrival.project.name, () => takeInJob(installation, store, job));
    }
    navigator.navigate('Project', { id: arrival.project.id });
  };
}

function question({ age, project, clientName, clashes, dropped, unsigned }: Arrival, t: Translate) {
  const isNew = age === 'new';
  const titlesOf = (documents: Arrival['dropped']) => ({
    titles: documents.map(({ number, title }) => number ?? title).join(', '),
  });
  const paragraphs = [
    isNew ? clientName : t(age === 'older' ? 'backup.job.older' : 'backup.job.newer'),
    dropped.length > 0 && t('backup.job.dropped', titlesOf(dropped)),
    unsigned.length > 0 && t('backup.job.unsigned', titlesOf(unsigned)),
    ...clashes.map((clash) => t('backup.job.clash', { ...clash })),
    clashes.length > 0 && t('backup.job.clashHint'),
  ];
  return {
    title: t(isNew ? 'backup.job.addTitle' : 'backup.job.replaceTitle', { name: project.name }),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirm: t(isNew ? 'backup.job.add' : 'backup.job.replace'),
    destructive: !isNew,
  };
}
