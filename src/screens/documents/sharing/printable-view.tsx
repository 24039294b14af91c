import type { Logo } from '@/domain/directory/logo';
import type { Printable } from '@/domain/documents/printable';
import { List } from '@/ui/lists/list';

import { PrintableFoot, PrintableHead } from './printable-parts';
import { type OnChoose, PrintableRow } from './printable-row';

interface Props {
  printable: Printable;
  logo?: Logo | null;
  /** Lets the reader take or leave an option, and pick an alternative. */
  onChoose?: OnChoose;
}

/** A printable on screen, large enough to read at arm's length. It fills a `Screen`. */
export function PrintableView({ printable, logo, onChoose }: Props) {
  return (
    <List
      // It may hold nothing to tab to, and must still scroll from a keyboard.
      tabIndex={0}
      data={printable.rows}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <PrintableRow row={item} onChoose={onChoose} />}
      ListHeaderComponent={<PrintableHead printable={printable} logo={logo} />}
      ListFooterComponent={<PrintableFoot printable={printable} />}
    />
  );
}
