import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { type DocumentKind, isExtraWork } from '@/domain/document';
import { extrasOf, jobTotal } from '@/domain/job-total';
import type { DocumentSummary } from '@/store/document-summaries';
import { IconButton } from '@/ui/button';
import { useLocale } from '@/ui/locale';
import { Row, SectionHeading } from '@/ui/row';
import { space } from '@/ui/theme';
import type { Action } from '@/ui/use-action';

import { SectionHint } from '../common/section-hint';
import { DocumentRow } from './document-row';

interface Props {
  kind: DocumentKind;
  /** All of the project's documents, newest first. */
  documents: readonly DocumentSummary[];
  onAdd: Action;
}

export function DocumentSection({ kind, documents, onAdd }: Props) {
  const { t } = useLocale();
  const shown = documents.filter((document) => document.kind === kind && !isExtraWork(document));
  return (
    <>
      <SectionHeading title={t(`projects.sections.${kind}.title`)}>
        <View style={toTheEdge}>
          <IconButton icon={Plus} label={t(`projects.sections.${kind}.add`)} onPress={onAdd} />
        </View>
      </SectionHeading>
      {shown.length === 0 && <SectionHint text={t(`projects.sections.${kind}.hint`)} />}
      {shown.map((document) => (
        <WithExtras key={document.id} document={document} extras={extrasOf(document, documents)} />
      ))}
    </>
  );
}

function WithExtras({
  document,
  extras,
}: {
  document: DocumentSummary;
  extras: DocumentSummary[];
}) {
  const { t, format } = useLocale();
  return (
    <>
      <DocumentRow document={document} />
      {[...extras].reverse().map((extra) => (
        <DocumentRow key={extra.id} document={extra} icon={CornerDownRight} />
      ))}
      {extras.some(({ status }) => status === 'accepted') && (
        <Row
          title={t('projects.withExtras')}
          figure={format.money(jobTotal(document, extras), document.currency)}
        />
      )}
    </>
  );
}

const toTheEdge = { marginRight: -space.md };
