import { possibleParents } from '@/domain/documents/arranging/placing';
import { nestSection, offerChoice } from '@/domain/documents/edits';
import { isForClient } from '@/domain/documents/kinds';
import type { SectionLine } from '@/domain/documents/line';
import { alternativesIn, depthIn, outline } from '@/domain/documents/outline';
import type { DocumentProps } from '@/parts/document/with-document';
import { SelectField } from '@/ui/forms/fields/select-field';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { useLocale } from '@/ui/theme/locale';

/** Nesting and "choose one", each offered only where the outline has a use for it. */
export function SectionFields({ open, state, heading }: DocumentProps & { heading: SectionLine }) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const index = lines.indexOf(heading);
  const section = outline(lines).sections.get(index);
  if (!section) return null;

  const nameOf = (at: number) => lines[at]?.description ?? '';
  const parents = possibleParents(lines, index);
  const choice = alternativesIn(lines).find((each) => each.section === section);
  return (
    <>
      {parents.length > 0 && (
        <SelectField
          label={t('line.section.partOf')}
          options={[
            { value: 0, label: t('line.section.wholeJob') },
            ...parents.map((parent) => ({ value: depthIn(parent), label: nameOf(parent.index) })),
          ]}
          value={section.depth}
          onChange={(depth) => open.edit(nestSection(heading.id, depth))}
        />
      )}
      {isForClient(header) && (choice || section.children.length > 1) && (
        <SwitchField
          label={t('line.section.chooseOne')}
          hint={t('line.section.chooseOneHint')}
          value={choice !== undefined}
          onChange={(isChoice) =>
            open.edit(
              offerChoice(heading.id, isChoice ? { recommendedId: null, pickedId: null } : null),
            )
          }
        />
      )}
      {choice?.picked !== undefined && (
        <SelectField
          label={t('line.section.counted')}
          options={choice.indexes.map((at) => ({ value: at, label: nameOf(at) }))}
          value={choice.picked}
          onChange={(at) =>
            open.edit(
              offerChoice(heading.id, { recommendedId: lines[at]?.id ?? null, pickedId: null }),
            )
          }
        />
      )}
    </>
  );
}
