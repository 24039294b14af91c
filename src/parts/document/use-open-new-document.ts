import { useNavigator } from '@/data/navigation';
import type { DocumentKind } from '@/domain/documents/kinds';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { useAddLine } from './use-add-line';

/** Opens a document that has just been created at its first line, with the editor underneath. */
export function useOpenNewDocument() {
  const navigation = useNavigator();
  const isDesk = useIsDesk();
  const { routeToNewLine } = useAddLine();

  return async (id: string, kind: DocumentKind, how: 'push' | 'replace' = 'push') => {
    const firstLine = await routeToNewLine(id, kind);
    navigation[how]('Editor', { id });
    // On a wide screen the picker is beside the editor already.
    if (!isDesk || firstLine[0] !== 'Picker') navigation.push(...firstLine);
  };
}
