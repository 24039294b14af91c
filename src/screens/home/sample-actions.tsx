import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { useStore } from '@/data/reads';
import { addSamples } from '@/store/samples/add-samples';
import { removeSamples } from '@/store/samples/remove-samples';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/layout/banner';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

export function TrySamplesButton() {
  const { t, isUS } = useLocale();
  const store = useStore();
  const rows = t('measure.parts', { returnObjects: true });
  const add = () =>
    store.write(addSamples, { ...t('samples', { returnObjects: true }), rows }, isUS);
  return <Button variant="quiet" label={t('samples.try')} onPress={add} />;
}

/** Stays on Home for as long as made-up prices could be picked into a real estimate. */
export function SamplesBanner() {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  async function remove() {
    const question = { title: t('samples.removeTitle'), message: t('samples.removeHint') };
    if (!(await dialogs.confirmDelete(question))) return;
    const stayed = await store.write(removeSamples);
    if (stayed.length === 0) return;
    const message = [t('samples.stayedHint'), ...stayed.map((name) => `• ${name}`)].join('\n');
    await dialogs.notice({ title: t('samples.stayed'), message });
  }
  const actions = [{ label: t('samples.remove'), onPress: remove }];
  return <Banner tone="info" icon={FlaskConical} title={t('samples.notice')} actions={actions} />;
}
