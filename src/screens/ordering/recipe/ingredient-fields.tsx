import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import type { Control } from 'react-hook-form';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { IngredientDraft } from '@/domain/ordering/ingredient-draft';
import { type Catalogue, currentItem, materialProblem } from '@/domain/ordering/material';
import { isMeasure } from '@/domain/ordering/packs';
import { usePrices } from '@/parts/catalogue/use-prices';
import { describeSupply } from '@/parts/ordering/describe';
import { IconButton } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { Inline, Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space } from '@/ui/theme/theme';

import type { RecipeValues } from './recipe-values';

interface Props {
  control: Control<RecipeValues>;
  index: number;
  ingredient: IngredientDraft;
  catalogue: Catalogue | undefined;
  workUnit: string;
  onChange: (ingredient: IngredientDraft) => void;
  onReplace: () => void;
  onRemove: () => void;
}

export function IngredientFields(props: Props) {
  const { control, index, ingredient, catalogue, workUnit } = props;
  const locale = useLocale();
  const { decimals } = usePrices();
  const { t, format } = locale;
  const { contents } = ingredient;
  const item = catalogue && currentItem(ingredient, catalogue);
  const problem = catalogue && materialProblem(ingredient, catalogue);
  const material = item?.description ?? ingredient.description;
  const unit = format.unit(ingredient.unit);
  /** Every ingredient has the same labels, so a screen reader is told whose they are. */
  const named = (label: string) => ({
    grow: true,
    control,
    label,
    'aria-label': `${label}, ${material}`,
  });
  const countByContents = (isOn: boolean) =>
    props.onChange({
      ...ingredient,
      quantity: null,
      contents: isOn ? { quantity: null, unit: 'kg' } : null,
    });

  const { isCramped } = useTextSize();
  return (
    <Stack gap="sm" style={useStyles().ingredient}>
      <Inline gap="none" wrap={isCramped}>
        <Stack grow gap="none" style={isCramped && ownLine}>
          <Text variant="strong">{material}</Text>
          {item && <Text variant="detail">{describeSupply(item, locale, decimals)}</Text>}
          {problem && (
            <Text variant="detail" color="danger">
              {t(`ordering.problems.${problem}`)}
            </Text>
          )}
        </Stack>
        <IconButton
          icon={ArrowLeftRight}
          label={t('recipes.replace', { material })}
          onPress={props.onReplace}
        />
        <IconButton
          icon={Trash}
          label={t('recipes.remove', { material })}
          onPress={props.onRemove}
        />
      </Inline>
      <Pair>
        <FormNumber
          {...named(t('recipes.quantity', { unit: contents?.unit ?? unit }))}
          name={`ingredients.${index}.quantity`}
          rule={NUMBER_RULES.quantity}
        />
        <FormNumber
          {...named(t('recipes.covers', { unit: workUnit }))}
          name={`ingredients.${index}.covers`}
          rule={NUMBER_RULES.quantity}
        />
        <FormNumber
          optional
          {...named(t('recipes.waste'))}
          name={`ingredients.${index}.waste`}
          rule={NUMBER_RULES.share}
        />
      </Pair>
      {!isMeasure(ingredient.unit) && (
        <SwitchField
          label={t('recipes.byContents')}
          value={contents !== null}
          onChange={countByContents}
        />
      )}
      {contents && (
        <Pair>
          <FormNumber
            {...named(t('recipes.holds'))}
            name={`ingredients.${index}.contents.quantity`}
            rule={NUMBER_RULES.quantity}
          />
          <FormText
            {...named(t('line.unit'))}
            name={`ingredients.${index}.contents.unit`}
            autoCapitalize="none"
            limit="unit"
          />
        </Pair>
      )}
    </Stack>
  );
}

const ownLine = { flexBasis: '100%' } as const;

const useStyles = makeStyles((colors) => ({
  ingredient: { borderBottomWidth: 1, borderColor: colors.divider, paddingBottom: space.lg },
}));
