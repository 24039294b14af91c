import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useState } from 'react';

import { useSettings } from '@/data/reads';
import { fold } from '@/domain/directory/search-text';
import { decimalText, parseDecimal } from '@/domain/numbers/decimal';
import type { CatalogueChoices, ProductGroup } from '@/import/formats/catalogue';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import { SearchField } from '@/ui/forms/fields/search-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Pair, Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { EXCHANGE_RATE } from '../import/rates-step';

/** More groups than fit on a screen get a search field. */
const FEW_GROUPS = 8;

interface StepProps {
  choose: (changes: CatalogueChoices) => void;
  onExit: () => void;
}

/** The catalogue's product groups, to tick those that the user buys from. */
export function GroupsStep({
  all,
  taken,
  choose,
  onExit,
}: StepProps & { all: ProductGroup[]; taken: string[] | undefined }) {
  const { t, format } = useLocale();
  const [ticked, setTicked] = useState(() => new Set(taken ?? all.map(({ key }) => key)));
  const [query, setQuery] = useState('');
  const shown = all.filter(({ name }) => fold(name).includes(fold(query.trim())));
  const chosen = all.filter(({ key }) => ticked.has(key));
  const count = chosen.reduce((sum, group) => sum + group.count, 0);

  function tick(groups: ProductGroup[], isTicked: boolean) {
    const next = new Set(ticked);
    groups.forEach(({ key }) => (isTicked ? next.add(key) : next.delete(key)));
    setTicked(next);
  }
  // A user who takes every group also wants those that next year's catalogue adds.
  const finish = () =>
    choose({ groups: chosen.length < all.length ? chosen.map(({ key }) => key) : undefined });

  return (
    <Screen
      layout="fill"
      title={t('pricelists.trade.groups')}
      subtitle={t('common.items', { count })}
      onExit={count > 0 ? finish : onExit}
      footer={
        <Button
          variant="primary"
          label={t('common.done')}
          disabled={count === 0}
          onPress={finish}
        />
      }
    >
      <Stack padded>
        {all.length > FEW_GROUPS && (
          <SearchField
            label={t('pricelists.trade.findGroup')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <Pair>
          <Button grow label={t('pricelists.trade.tickAll')} onPress={() => tick(shown, true)} />
          <Button grow label={t('pricelists.trade.tickNone')} onPress={() => tick(shown, false)} />
        </Pair>
      </Stack>
      <List
        data={shown}
        extraData={ticked}
        keyExtractor={({ key }) => key}
        renderItem={({ item: group }) => (
          <Row
            title={group.name || t('pricelists.trade.noGroup')}
            detail={group.samples[0]?.description}
            detailColor={ticked.has(group.key) ? 'text' : undefined}
            figure={format.count(group.count)}
            role="checkbox"
            aria-checked={ticked.has(group.key)}
            icon={ticked.has(group.key) ? SquareCheck : Square}
            onPress={() => tick([group], !ticked.has(group.key))}
          />
        )}
      />
    </Screen>
  );
}

/** Nothing is shown of a catalogue in another currency until its worth is known. */
export function RateStep({
  currency,
  rate,
  choose,
  onExit,
}: StepProps & { currency: string; rate: string | undefined }) {
  const { t } = useLocale();
  const { currency: own } = useSettings();
  const { scale } = EXCHANGE_RATE;
  const [entry, setEntry] = useState<NumberEntry>(rate ? Number(parseDecimal(rate, scale)) : null);
  const finish = () => typeof entry === 'number' && choose({ rate: decimalText(entry, scale) });
  return (
    <Screen
      layout="form"
      title={t('pricelists.trade.rate')}
      onExit={onExit}
      footer={
        <Button
          variant="primary"
          label={t('common.done')}
          disabled={typeof entry !== 'number'}
          onPress={finish}
        />
      }
    >
      <Text>{t('import.question.rate', { currency, own })}</Text>
      <NumberField
        autoFocus
        optional
        label={t('import.rates.worth', { currency })}
        suffix={own}
        rule={EXCHANGE_RATE}
        entry={entry}
        onChange={setEntry}
      />
    </Screen>
  );
}
