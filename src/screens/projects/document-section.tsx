import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { type DocumentKind } from '@/domain/documents/kinds';
import { extrasOf, jobTotal } from '@/domain/pricing/job-total';
import { DocumentRow } from '@/parts/directory/document-row';
import type { DocumentSummary } from '@/store/documents/summaries';
import { IconButton } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
import { SectionHint } from '@/ui/layout/section-hint';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

/** Extra work is listed under its estimate. */
export const LISTED_KINDS = ['estimate', 'material', 'product'] as const satisfies DocumentKind[];
type ListedKind = (typeof LISTED_KINDS)[number];

interface Props {
  kind: ListedKind;
  /** All of the project's documents, newest first. */
  documents: readonly DocumentSummary[];
  clientName: string;
  onAdd: Action;
}

export function DocumentSection({ kind, documents, clientName, onAdd }: Props) {
  const { t } = useLocale();
  const shown = documents.filter((document) => document.kind === kind);
  return (
    <>
      <SectionHeading title={t(`projects.sections.${kind}.title`)}>
        <View style={toTheEdge}>
          <IconButton icon={Plus} label={t(`projects.sections.${kind}.add`)} onPress={onAdd} />
        </View>
      </SectionHeading>
      {shown.length === 0 && <SectionHint text={t(`projects.sections.${kind}.hint`)} />}
      {shown.map((document) => (
        <WithExtras
          key={document.id}
          document={document}
          extras={extrasOf(document, documents)}
          clientName={clientName}
        />
      ))}
    </>
  );
}

function WithExtras({
  document,
  extras,
  clientName,
}: {
  document: DocumentSummary;
  extras: DocumentSummary[];
  clientName: string;
}) {
  const { t, format } = useLocale();
  return (
    <>
      <DocumentRow document={document} under={clientName} />
      {[...extras].reverse().map((extra) => (
        <DocumentRow key={extra.id} document={extra} under={clientName} icon={CornerDownRight} />
      ))}
      {extras.some(({ status }) => status === 'accepted') && (
        <Row
          title={t('projects.withExtras')}
          figure={format.money(jobTotal(document, extras), document)}
        />
      )}
    </>
  );
}

const toTheEdge = { marginRight: -space.md };
