import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { isGoods, quantityRule } from '@/domain/documents/line';
import { isStarted } from '@/domain/measuring/draft-row';
import { geometryOf } from '@/domain/measuring/geometry';
import { SaveFailure } from '@/parts/document/save-failure';
import { withEditableDocument } from '@/parts/document/with-document';
import { found } from '@/store/db/errors';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/forms/fields/field-frame';
import { FigureLine } from '@/ui/layout/figure-line';
import { Pair, Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { RoomPicker } from './room-picker';
import { RowCard } from './row-card';
import { ScalingFields } from './scaling-fields';
import { useMeasuring } from './use-measuring';

interface Params {
  lineId: string;
}

export const MeasureScreen = withEditableDocument<Params>(function Measure(props) {
  const { open, state, lineId } = props;
  const { header, lines } = state.document;
  const line = found(lines.filter(isGoods).find(({ id }) => id === lineId));
  const { unit, description } = line;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const measuring = useMeasuring(open, line);
  const { rows, quantity, problem, isComplete } = measuring;
  const [isPickingRoom, setIsPickingRoom] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(line.draftRows !== null);
  const { dimensions, system } = geometryOf(unit);

  function submit() {
    setWasSubmitted(true);
    if (isComplete && !problem) navigation.goBack();
  }

  function error() {
    if (!isComplete) return wasSubmitted ? t('errors.store.invalidField') : '';
    if (!problem || (rows.length === 0 && !wasSubmitted)) return '';
    return problem.kind === 'tooLarge'
      ? t('errors.field.tooLarge', { max: format.quantity(quantityRule(unit).max) })
      : t('measure.notPositive');
  }

  if (isPickingRoom) {
    return (
      <RoomPicker
        {...{ header, unit, description }}
        onPick={(picked) => {
          measuring.backFromRooms(picked);
          setIsPickingRoom(false);
        }}
      />
    );
  }

  return (
    <Screen
      title={t('measure.title')}
      subtitle={description}
      exit="close"
      footer={
        <>
          <SaveFailure {...props} />
          <FigureLine
            variant="display"
            label={t('line.quantity')}
            figure={format.quantity(quantity, unit)}
          />
          {error() ? <FieldError message={error()} /> : null}
          <Button variant="primary" icon={Check} label={t('measure.use')} onPress={submit} />
        </>
      }
    >
      {measuring.cards.map(({ key, row }, index) => (
        <RowCard
          key={key}
          {...{ row, unit }}
          number={index + 1}
          isJustAdded={key === measuring.addedKey}
          showsMissing={wasSubmitted && isStarted(row)}
          onChange={(fields) => measuring.change(key, fields)}
          onRemove={() => measuring.remove(key)}
        />
      ))}
      <Stack padded>
        <Pair>
          <Button
            grow
            icon={Plus}
            label={t('measure.addRow')}
            onPress={() => measuring.addRow(false)}
          />
          <Button
            grow
            icon={Minus}
            label={t('measure.deduct')}
            onPress={() => measuring.addRow(true)}
          />
        </Pair>
        {dimensions > 0 && (
          <Button
            icon={DoorOpen}
            label={t('measure.fromRoom')}
            onPress={() => setIsPickingRoom(true)}
          />
        )}
        <ScalingFields scaling={measuring.scaling} onChange={measuring.scale} />
        {system === 'imperial' && <Text variant="detail">{t('measure.feetHint')}</Text>}
      </Stack>
    </Screen>
  );
});
