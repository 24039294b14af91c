import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, useState } from 'react';

import { hasInvalidField } from '@/data/document/invalid-text';
import { useStore } from '@/data/reads';
import { priceRuleOf } from '@/domain/bills/source';
import { lacksQuantity } from '@/domain/documents/line';
import type { KnownPrice } from '@/domain/known-prices/known-price';
import { fieldsAt, givePrice, isOpen, type Position } from '@/domain/known-prices/positions';
import type { PriceBook } from '@/domain/known-prices/price-book';
import { ruleProblem } from '@/domain/numbers/number-rules';
import { SaveFailure } from '@/parts/document/save-failure';
import type { DocumentProps } from '@/parts/document/with-document';
import { found } from '@/store/db/errors';
import { getSourceLines } from '@/store/known-prices/source-lines';
import { Button } from '@/ui/controls/button';
import { useAction } from '@/ui/controls/use-action';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

import { Figures } from './figures';
import { LikelyPrices } from './likely-prices';
import { PositionText } from './position-text';

interface Props extends DocumentProps {
  position: Position;
  frame: TopBarProps;
  /** Undefined while it is being read. */
  book: PriceBook | undefined;
  onNext: () => void;
}

export function PositionScreen({ open, state, position, frame, book, onNext }: Props) {
  const { header } = state.document;
  const { id } = position;
  const { t, format } = useLocale();
  const store = useStore();
  // Found once for a position, and not again with each keystroke of its price.
  const likely = useMemo(() => {
    const line = open.getState().document.lines.find((each) => each.id === id);
    return line?.kind === 'work' ? book?.likeliest(line) : [];
  }, [open, book, id]);
  const [marked, setMarked] = useState<{ id: string; known?: KnownPrice }>();
  const chosen = marked?.id === id ? marked.known : undefined;

  /** The arrow keys go round the suggestions and back to the field. Only Enter takes one. */
  function moveMark(by: number) {
    const places = [undefined, ...(likely ?? [])];
    setMarked({ id, known: places.at((places.indexOf(chosen) + by) % places.length) });
  }

  function goOnIfValid() {
    if (!hasInvalidField(open.getState().invalidText, id)) onNext();
  }

  async function take(known: KnownPrice) {
    const [key, rule] = [`${id}/unitPrice` as const, priceRuleOf(header, position)];
    setMarked(undefined);
    if (ruleProblem(known.price, rule)) return open.type(key, format.entry(known.price, rule));
    await open.save();
    const source = found((await store.read(getSourceLines, [known])).get(known.id));
    open.discardInvalidText(key);
    open.edit(givePrice(id, fieldsAt(known, source)));
    if (!lacksQuantity(position)) goOnIfValid();
  }

  const confirm = useAction(() => (chosen ? take(chosen) : goOnIfValid()));
  const isUntouched = isOpen(position) && !chosen && !hasInvalidField(state.invalidText, id);

  return (
    <Screen
      {...frame}
      footer={
        <>
          <SaveFailure {...{ open, state }} />
          <Figures
            key={id}
            {...{ open, state, position, book }}
            onArrow={moveMark}
            onType={() => setMarked(undefined)}
            onEnter={confirm}
          >
            <Button
              repeats
              variant="primary"
              icon={ArrowRight}
              label={t(isUntouched ? 'known.skip' : 'common.next')}
              onPress={confirm}
            />
          </Figures>
        </>
      }
    >
      <PositionText key={id} position={position} lines={state.document.lines} />
      {position.kind === 'work' && (
        <LikelyPrices {...{ likely, chosen, header }} unit={position.unit} onTake={take} />
      )}
    </Screen>
  );
}
