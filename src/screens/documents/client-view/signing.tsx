import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';

import { useStore } from '@/data/reads';
import type { Signature } from '@/domain/documents/document';
import type { Printable } from '@/domain/documents/printable';
import { drawingOf, type Stroke } from '@/domain/documents/signature';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/forms/fields/field-frame';
import { TextField } from '@/ui/forms/fields/text-field';
import { FigureLine } from '@/ui/layout/figure-line';
import { useIsKeyboardUp } from '@/ui/layout/keyboard';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { PassageText } from '../sharing/printable-parts';
import { SignaturePad } from './signature-pad';

interface Props {
  printable: Printable;
  clientName: string;
  onSign: (signature: Signature) => Promise<void>;
  onCancel: () => void;
}

export function Signing({ printable, clientName, onSign, onCancel }: Props) {
  const { t } = useLocale();
  const { now } = useStore().environment;
  const isTyping = useIsKeyboardUp();
  const [name, setName] = useState(clientName);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  async function accept() {
    setWasSubmitted(true);
    const drawing = drawingOf(strokes);
    if (drawing && name.trim()) await onSign({ ...drawing, name: name.trim(), signedAt: now() });
  }

  return (
    <Screen
      title={t('signing.title')}
      subtitle={printable.title}
      onExit={onCancel}
      layout="form"
      footer={
        !isTyping && (
          <>
            <PrintedTotal printable={printable} />
            {/* Above the pad, which would otherwise move under the finger as this goes. */}
            {wasSubmitted && !drawingOf(strokes) && <FieldError message={t('signing.missing')} />}
            <SignaturePad strokes={strokes} onChange={setStrokes} />
            <Pair>
              <Button
                grow
                icon={Eraser}
                label={t('signing.again')}
                onPress={() => setStrokes([])}
              />
              <Button
                grow
                variant="primary"
                icon={Check}
                label={t('signing.accept')}
                onPress={accept}
              />
            </Pair>
          </>
        )
      }
    >
      <TextField
        label={t('signing.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        value={name}
        onChangeText={setName}
        error={wasSubmitted && !name.trim() ? t('errors.field.required') : undefined}
      />
      <Text variant="strong">
        {t(`signing.${printable.notes.length > 0 ? 'statementWithTerms' : 'statement'}`, {
          number: printable.number,
        })}
      </Text>
      {printable.notes.map((note) => (
        <PassageText key={note.label} {...note} separator={'\n'} />
      ))}
    </Screen>
  );
}

export function PrintedTotal({ printable }: { printable: Printable }) {
  const total = printable.totals.find(({ kind }) => kind === 'total');
  return total && <FigureLine variant="display" label={total.label} figure={total.amount.text} />;
}
