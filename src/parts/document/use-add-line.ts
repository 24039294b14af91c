import { keptReadsOf } from '@/data/kept-reads';
import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { type DocumentKind, isForClient, KINDS } from '@/domain/documents/kinds';
import { hasItems } from '@/store/pricelists/read';
import { hasTemplates } from '@/store/templates/templates';

/** The ways to a new line. `sectionId` is the heading to add it under. */
export function useAddLine() {
  const store = useStore();
  const navigation = useNavigator();

  function blankLine(id: string, sectionId?: string) {
    return { id, lineId: store.environment.newId(), ...(sectionId && { sectionId }) };
  }

  /** The picker, or a blank line when there is nothing to pick from. */
  async function routeToNewLine(id: string, kind: DocumentKind, sectionId?: string) {
    const hasChoice =
      (await keptReadsOf(store).read(hasItems, KINDS[kind].picksFrom)) ||
      (isForClient({ kind }) && (await store.read(hasTemplates)));
    return hasChoice
      ? (['Picker', { id, ...(sectionId && { sectionId }) }] as const)
      : (['Line', blankLine(id, sectionId)] as const);
  }

  return {
    blankLine,
    routeToNewLine,
    async addLine(id: string, kind: DocumentKind, sectionId?: string) {
      navigation.push(...(await routeToNewLine(id, kind, sectionId)));
    },
  };
}
