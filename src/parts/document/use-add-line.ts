import { keptReadsOf } from '@/data/kept-reads';
import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { type DocumentKind, isForClient, KINDS } from '@/domain/documents/kinds';
import { hasItems } from '@/store/pricelists/read';
import { hasOrigins } from '@/store/templates/templates';

/** The ways to a new line. `sectionId` is the heading to add it under. */
export function useAddLine() {
  const store = useStore();
  const navigation = useNavigator();

  function blankLine(id: string, sectionId?: string) {
    return { id, lineId: store.environment.newId(), ...(sectionId && { sectionId }) };
  }

  /** The picker, or a blank line when there are no items to pick. */
  async function routeToNewLine(id: string, kind: DocumentKind, sectionId?: string) {
    if (await keptReadsOf(store).read(hasItems, KINDS[kind].picksFrom)) {
      return ['Picker', { id, ...(sectionId && { sectionId }) }] as const;
    }
    const canReuse = isForClient({ kind }) && (await store.read(hasOrigins, id));
    const offer = canReuse && ({ offers: 'templates' } as const);
    return ['Line', { ...blankLine(id, sectionId), ...offer }] as const;
  }

  return {
    blankLine,
    routeToNewLine,
    async addLine(id: string, kind: DocumentKind, sectionId?: string) {
      navigation.push(...(await routeToNewLine(id, kind, sectionId)));
    },
  };
}
