import Lock from 'lucide-react-native/icons/lock';

import type { OpenDocument } from '@/data/document/open-document';
import { roleOf } from '@/domain/bills/comparison';
import { lockBill } from '@/domain/bills/lock';
import { fieldsOf, isCharge, type Line, numbered } from '@/domain/documents/line';
import { describeRow } from '@/domain/measuring/row';
import { Banner } from '@/ui/layout/banner';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

// A line of a locked bill is read, where any other is typed.

export function FixedText({ line }: { line: Line }) {
  const { t, format } = useLocale();
  const role = roleOf(line);
  const facts =
    isCharge(line) &&
    joinDetails(
      line.bill?.openQuantity === null && format.quantity(Number(line.quantity), line.unit),
      role !== 'counted' && t(`bill.kind.${role}`),
      line.code,
    );
  return (
    <Stack gap="xs">
      <Text variant={line.kind === 'text' ? undefined : 'strong'}>{numbered(line)}</Text>
      {facts ? <Text>{facts}</Text> : null}
    </Stack>
  );
}

/** The long text and the client's measurements, and the way to change any of it. */
export function FixedDetails({ open, line }: { open: OpenDocument; line: Line }) {
  const { t, format } = useLocale();
  const { note, measurements, unit } = fieldsOf(line);
  const rows = line.bill?.openQuantity ? null : measurements;
  return (
    <>
      {note ? <Text>{note}</Text> : null}
      {rows && (
        <Text variant="detail">
          {rows.map((row) => describeRow(row, unit, format.number)).join('\n')}
        </Text>
      )}
      <Banner
        tone="neutral"
        icon={Lock}
        title={t('bill.lockedLine')}
        actions={[{ label: t('bill.unlock'), onPress: () => open.edit(lockBill(false)) }]}
      />
    </>
  );
}
