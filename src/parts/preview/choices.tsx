import { shortened } from '@/domain/text';
import { ENCODINGS } from '@/import/pricelist/choices';
import type { Action } from '@/ui/controls/use-action';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { Badge } from '@/ui/layout/badge';
import { Row } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const SAMPLE_LENGTH = 28;

interface Column {
  letter: string;
  header: string;
  samples: readonly string[];
  guessed: boolean;
}

/** One way in which a file is being read. It leads to where that is changed. */
export function ChoiceRow(props: { title: string; detail: string; onPress: Action }) {
  const { t } = useLocale();
  return (
    <Row
      {...props}
      aside={
        <Text variant="label" style={link}>
          {t('pricelists.preview.change')}
        </Text>
      }
    />
  );
}

const link = { textDecorationLine: 'underline' } as const;

export function columnTitle({ letter, header }: Pick<Column, 'letter' | 'header'>): string {
  return header ? `${letter} · ${header}` : letter;
}

export function samplesOf({ samples }: Column): string {
  return samples.map((text) => shortened(text, SAMPLE_LENGTH)).join(' · ');
}

interface ColumnProps {
  column: Column;
  roleName: string;
  isUsed: boolean;
  onPress: Action;
}

export function ColumnRow({ column, roleName, isUsed, onPress }: ColumnProps) {
  const { t } = useLocale();
  return (
    <Row
      title={columnTitle(column)}
      detail={samplesOf(column)}
      aside={
        <>
          <Badge label={roleName} tone={isUsed ? 'info' : 'neutral'} />
          {column.guessed && <Badge label={t('pricelists.preview.guess')} tone="warning" />}
        </>
      }
      onPress={onPress}
    />
  );
}

type ChooseEncoding = (choice: { encoding: string | undefined }) => void;

export function useEncodingChooser(choose: ChooseEncoding) {
  const { t } = useLocale();
  const dialogs = useDialogs();
  return async (chosen = '') => {
    const encoding = await dialogs.choose<string>({
      title: t('pricelists.preview.encoding'),
      message: t('pricelists.preview.encodingHint'),
      options: [
        { value: '', label: t('pricelists.preview.automatic') },
        ...ENCODINGS.map((value) => ({ value, label: value.toUpperCase() })),
      ],
      chosen,
    });
    if (encoding !== undefined) choose({ encoding: encoding || undefined });
  };
}

export function EncodingField(props: {
  inUse: string;
  chosen: string | undefined;
  choose: ChooseEncoding;
}) {
  const { t } = useLocale();
  const chooseEncoding = useEncodingChooser(props.choose);
  return (
    <ButtonField
      label={t('pricelists.preview.encoding')}
      text={props.inUse.toUpperCase()}
      hint={t('pricelists.preview.encodingHint')}
      onPress={() => chooseEncoding(props.chosen)}
    />
  );
}
