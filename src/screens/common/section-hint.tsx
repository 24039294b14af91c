import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** Under the heading of a section that has no rows: what goes there. */
export function SectionHint({ text }: { text: string }) {
  return (
    <Text variant="detail" style={inset}>
      {text}
    </Text>
  );
}

const inset = { paddingHorizontal: space.lg, paddingBottom: space.sm };
