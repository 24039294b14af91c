import { fromByteArray } from 'base64-js';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import { useRead, useStore } from '@/data/reads';
import { imageShape, MAX_LOGO_BYTES, MAX_LOGO_SIDE } from '@/domain/directory/logo';
import { LogoImage } from '@/parts/document/logo-image';
import { pickFile } from '@/platform/pick-file';
import { getLogo, setLogo } from '@/store/directory/logo';
import { Button } from '@/ui/controls/button';
import { Pair, Stack } from '@/ui/layout/layout';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

/** The logo at the head of documents. A choice is saved at once. */
export function LogoField() {
  const { t, format } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const logo = useRead(getLogo);

  function refuse(reason: 'tooLarge' | 'notAnImage') {
    const limits = { megabytes: MAX_LOGO_BYTES / 1e6, pixels: format.count(MAX_LOGO_SIDE) };
    return dialogs.notice({
      title: t(`sharing.logo.${reason}`),
      message: t('sharing.logo.limits', limits),
    });
  }

  async function pick() {
    const file = await pickFile('image/*');
    if (!file) return;
    if ((file.size ?? 0) > MAX_LOGO_BYTES) return refuse('tooLarge');
    const bytes = await file.read();
    const shape = imageShape(bytes);
    if (!shape) return refuse('notAnImage');
    if (bytes.length > MAX_LOGO_BYTES || Math.max(shape.width, shape.height) > MAX_LOGO_SIDE)
      return refuse('tooLarge');
    await store.write(setLogo, { ...shape, base64: fromByteArray(bytes) });
  }

  async function remove() {
    if (await dialogs.confirmDelete({ title: t('sharing.logo.removeQuestion') }))
      await store.write(setLogo, null);
  }

  return (
    <Stack gap="sm">
      {logo && <LogoImage logo={logo} />}
      <Pair>
        <Button
          grow
          icon={ImagePlus}
          label={t(logo ? 'sharing.logo.change' : 'sharing.logo.add')}
          onPress={pick}
        />
        {logo && <Button grow label={t('sharing.logo.remove')} onPress={remove} />}
      </Pair>
    </Stack>
  );
}
