import Svg, { Path } from 'react-native-svg';

import type { Logo } from '@/domain/directory/logo';
import { type Passage, type Printable, totalLabel } from '@/domain/documents/printable';
import { LogoImage } from '@/parts/document/logo-image';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { useRowStyles } from '@/ui/lists/row';
import { Text } from '@/ui/theme/text';
import { useColors } from '@/ui/theme/theme';

const SIGNATURE_HEIGHT = 110;

export function PrintableHead({ printable, logo }: { printable: Printable; logo?: Logo | null }) {
  const { company, heading, number, title, facts, parties } = printable;
  return (
    <Stack padded style={useRowStyles().row}>
      {logo && <LogoImage logo={logo} />}
      {company.name || company.lines.length > 0 ? (
        <Stack gap="none">
          {company.name ? <Text variant="strong">{company.name}</Text> : null}
          {company.lines.length > 0 && <Text variant="detail">{company.lines.join(' · ')}</Text>}
        </Stack>
      ) : null}
      <Stack gap="none">
        <Text variant="display">{title || heading}</Text>
        <Text color="muted">{[title && heading, number].filter(Boolean).join(' ')}</Text>
        <Text color="muted">{facts.map(({ label, text }) => `${label}: ${text}`).join('\n')}</Text>
      </Stack>
      {parties.map((party) => (
        <PassageText key={party.label} {...party} separator=", " />
      ))}
    </Stack>
  );
}

export function PrintableFoot({ printable: { totals, notes, signing } }: { printable: Printable }) {
  const { text: ink } = useColors();
  const signature = signing?.signature;
  return (
    <Stack padded gap="lg">
      <Stack gap="xs">
        {totals.map((total, index) => (
          <FigureLine
            key={index}
            label={totalLabel(total)}
            figure={total.amount.text}
            variant={total.kind === 'total' ? 'display' : 'strong'}
          />
        ))}
      </Stack>
      {notes.map((note) => (
        <PassageText key={note.label} {...note} separator={'\n'} />
      ))}
      {signature && (
        <Stack gap="none">
          <PassageText label={signing.label} lines={[signing.caption]} separator="" />
          <Svg
            aria-hidden
            height={SIGNATURE_HEIGHT}
            width="100%"
            viewBox={`0 0 ${signature.width} ${signature.height}`}
            preserveAspectRatio="xMinYMid meet"
          >
            <Path
              d={signature.path}
              stroke={ink}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          </Svg>
        </Stack>
      )}
    </Stack>
  );
}

export function PassageText({ label, lines, separator }: Passage & { separator: string }) {
  return (
    <Stack gap="none">
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      <Text>{lines.join(separator)}</Text>
    </Stack>
  );
}
