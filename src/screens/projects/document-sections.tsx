import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { type DocumentKind, pricesWholeJob } from '@/domain/documents/kinds';
import { extrasOf, jobTotal } from '@/domain/pricing/job-total';
import { DocumentRow } from '@/parts/directory/document-row';
import type { DocumentSummary } from '@/store/documents/summaries';
import { Button, IconButton } from '@/ui/controls/button';
import { Inline } from '@/ui/layout/layout';
import { SectionHint } from '@/ui/layout/section-hint';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

/** Extra work is listed under its estimate. */
const LISTED_KINDS = ['estimate', 'material', 'product'] as const satisfies DocumentKind[];
type ListedKind = (typeof LISTED_KINDS)[number];

interface Props {
  /** All of the project's documents, newest first. */
  documents: readonly DocumentSummary[];
  clientName: string;
  onAdd: (kind: ListedKind) => unknown;
}

/** A kind of list gets its section with its first list. Until then it is only a button. */
export function DocumentSections(props: Props) {
  const { t } = useLocale();
  const hasSection = (kind: ListedKind) =>
    pricesWholeJob({ kind }) || props.documents.some((document) => document.kind === kind);
  return (
    <>
      {LISTED_KINDS.filter(hasSection).map((kind) => (
        <DocumentSection key={kind} kind={kind} {...props} />
      ))}
      <Inline wrap style={underSections}>
        {LISTED_KINDS.filter((kind) => !hasSection(kind)).map((kind) => (
          <Button
            key={kind}
            variant="quiet"
            icon={Plus}
            label={t(`projects.sections.${kind}.add`)}
            onPress={() => props.onAdd(kind)}
          />
        ))}
      </Inline>
    </>
  );
}

function DocumentSection({ kind, documents, clientName, onAdd }: Props & { kind: ListedKind }) {
  const { t } = useLocale();
  const shown = documents.filter((document) => document.kind === kind);
  return (
    <>
      <SectionHeading title={t(`projects.sections.${kind}.title`)}>
        <View style={toTheEdge}>
          <IconButton
            icon={Plus}
            label={t(`projects.sections.${kind}.add`)}
            onPress={() => onAdd(kind)}
          />
        </View>
      </SectionHeading>
      {shown.length === 0 && <SectionHint text={t('projects.sections.estimate.hint')} />}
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

const underSections = { padding: space.sm, rowGap: 0 };
const toTheEdge = { marginRight: -space.md };
