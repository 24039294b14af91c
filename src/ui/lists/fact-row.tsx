import type { Glyph } from '../theme/icon';
import { Row } from './row';

/** A labelled field of a record. A blank one has no row. */
export function FactRow(props: { icon: Glyph; label: string; value: string | null }) {
  return props.value ? <Row icon={props.icon} title={props.label} detail={props.value} /> : null;
}
