import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { isOpen, isPosition, type Position, progressOf } from '@/domain/known-prices/positions';
import { SaveFailure } from '@/parts/document/save-failure';
import { withEditableDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { FigureLine } from '@/ui/layout/figure-line';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { PositionScreen } from './position-screen';
import { noteTypedPrice, usePriceBook } from './use-price-book';

interface Params {
  /** Goes through the prices that are far from the usual ones, and not the missing ones. */
  only?: 'unusual';
}

/** Goes from one position that needs a figure to the next, and ends on the total. */
export const PriceBillScreen = withEditableDocument<Params>(function PriceBill(props) {
  const { open, state, only } = props;
  const { header, lines } = state.document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const prices = usePriceBook(open, only === 'unusual');
  const positions = lines.filter(isPosition);
  const firstOpenId = () => positions.find(isOpen)?.id ?? null;
  // The ids of the positions that were shown, ending in the one on screen. Null stands for the end.
  const [visited, setVisited] = useState(only ? [] : [firstOpenId()]);
  if (only && !prices) return <LoadingScreen />;

  const isStop = (line: Position) => (only ? !!prices?.unusualIds.has(line.id) : isOpen(line));
  const trail = visited.length > 0 ? visited : [positions.find(isStop)?.id ?? null];
  const at = positions.findIndex(({ id }) => id === trail.at(-1));
  const position = positions[at];

  function goOn() {
    // The price that was just taken may have filled the twins that came next.
    const now = open.getState().document.lines.filter(isPosition);
    const [left] = now.slice(at);
    if (left && prices) noteTypedPrice(prices.book, left, header);
    open.endTyping();
    setVisited([...trail, now.slice(at + 1).find(isStop)?.id ?? null]);
  }

  const { priced, count } = progressOf(lines);
  const frame = {
    title: t(only ? 'known.unusual.screen' : 'known.title'),
    subtitle: t('known.progress', { priced, count }),
    actions: [
      trail.length > 1 && {
        label: t('known.previous'),
        icon: ChevronUp,
        repeats: true,
        onPress() {
          open.endTyping();
          setVisited(trail.slice(0, -1));
        },
      },
    ],
  };
  if (position) {
    return (
      <PositionScreen {...{ open, state, position, frame }} book={prices?.book} onNext={goOn} />
    );
  }

  const left = only ? 0 : count - priced;
  return (
    <Screen
      {...frame}
      footer={
        <>
          <SaveFailure {...props} />
          <FigureLine
            variant="display"
            label={t('totals.total')}
            figure={format.money(state.pricing.total, header)}
          />
          <Button
            variant="primary"
            icon={Check}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon={ListChecks}
        title={
          left > 0
            ? t('known.end.left', { count: left })
            : t(only ? 'known.end.checked' : 'known.end.all')
        }
        hint={t(left > 0 ? 'known.end.leftHint' : 'known.end.hint')}
      >
        {left > 0 && (
          <Button
            label={t('known.end.again')}
            onPress={() => setVisited([...trail, firstOpenId()])}
          />
        )}
      </EmptyState>
    </Screen>
  );
});
