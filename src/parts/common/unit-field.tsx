import { useLayoutEffect, useRef, useState } from 'react';

import { useStore } from '@/data/reads';
import { knownUnit, unitsToOffer } from '@/domain/catalogue/unit-spellings';
import { BUILT_IN_UNITS, OFFERED_UNITS, type Unit, US_UNITS } from '@/domain/catalogue/units';
import { knownUnits } from '@/store/pricelists/known-units';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { TextField } from '@/ui/forms/fields/text-field';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

const NAMED_UNITS = [...BUILT_IN_UNITS, ...OFFERED_UNITS, ...US_UNITS];

interface Props {
  value: Unit;
  onChange: (unit: Unit) => void;
  onOpen?: () => void;
  grow?: boolean;
}

/** Picks a built-in unit or one that the user already has, or takes a new one by name. */
export function UnitField({ value, onChange, onOpen, grow }: Props) {
  const { t, format, isUS } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const [naming, setNaming] = useState<{ text: string; before: Unit; ownUnits: Unit[] } | null>(
    null,
  );
  const label = t('line.unit');
  // The choice comes some renders after the tap, and `onOpen` has changed its owner's state by then.
  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => {
    latestOnChange.current = onChange;
  });

  async function pick() {
    onOpen?.();
    const ownUnits = await store.read(knownUnits);
    const units = unitsToOffer(ownUnits, isUS).map((unit) => {
      const named = NAMED_UNITS.find((each) => each === unit);
      return { value: unit, label: named ? t(`units.names.${named}`) : unit };
    });
    const options = [...units, { value: null, label: t('line.otherUnit') }];
    const picked = await dialogs.choose<Unit | null>({ title: label, options, chosen: value });
    if (picked === null) setNaming({ text: '', before: value, ownUnits });
    else if (picked) latestOnChange.current(picked);
  }

  if (!naming) return <ButtonField {...{ label, grow }} text={format.unit(value)} onPress={pick} />;
  return (
    <TextField
      {...{ label, grow }}
      autoFocus
      autoCapitalize="none"
      limit="unit"
      value={naming.text}
      onBlur={() => setNaming(null)}
      onChangeText={(text) => {
        setNaming({ ...naming, text });
        const name = text.trim();
        onChange(name ? (knownUnit(name, naming.ownUnits) ?? name) : naming.before);
      }}
    />
  );
}
