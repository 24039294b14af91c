import { Text } from '../theme/text';
import { space } from '../theme/theme';

/** Under the heading of a section that has no rows: what goes there. */
export function SectionHint({ text }: { text: string }) {
  return (
    <Text variant="detail" style={inset}>
      {text}
    </Text>
  );
}

const inset = { paddingHorizontal: space.lg, paddingBottom: space.sm };
