import { useMemo } from 'react';

import { useRead } from '@/data/reads';
import { lengthText } from '@/domain/measuring/length';
import { pitchText } from '@/domain/measuring/pitch';
import type { RoomFields, RowLabels } from '@/domain/measuring/room';
import type { Formats } from '@/i18n/formats';
import { supportedLanguage } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { getProjectWithClient } from '@/store/directory/projects';
import { useLocale } from '@/ui/theme/locale';

/** "3.20 × 2.40 × 2.50 m", and any pitch. */
export function describeSize(
  { length, width, height, system, pitch }: RoomFields,
  format: Formats,
): string {
  const sizes = [length, width, height]
    .filter((size) => size !== null)
    .map((size) => lengthText(size, system, format.number));
  const slope = pitch ? `, ${pitchText(pitch, format.number)}` : '';
  return sizes.join(' × ') + (system === 'metric' ? ' m' : '') + slope;
}

/** The names of a room's rows, in the language of the project's client. Undefined at first. */
export function useRowLabels(projectId: string): RowLabels | undefined {
  const own = useLocale();
  const client = useRead(getProjectWithClient, projectId)?.client;
  const language = client && supportedLanguage(client.language, own.language);
  return useMemo(() => {
    const reader = language === own.language ? own : language && createLocale(language);
    return reader?.t('measure.parts', { returnObjects: true });
  }, [language, own]);
}
