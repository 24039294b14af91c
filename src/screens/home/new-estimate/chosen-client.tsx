import X from 'lucide-react-native/icons/x';
import type { Control } from 'react-hook-form';

import { useRead } from '@/data/reads';
import type { ClientSummary } from '@/store/directory/clients';
import { listProjectNames } from '@/store/directory/projects';
import type { EstimateStart } from '@/store/directory/start-estimate';
import { IconButton } from '@/ui/controls/button';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { FormSelect } from '@/ui/forms/form-fields';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  client: ClientSummary;
  control: Control<EstimateStart>;
  onClear: () => void;
}

/** An existing client, and the choice between a new project and one of theirs. */
export function ChosenClient({ client, control, onClear }: Props) {
  const { t } = useLocale();
  const projects = useRead(listProjectNames, client.id) ?? [];
  const label = t('projects.client');
  const options = [
    { value: null, label: t('projects.new') },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <ButtonField
        label={label}
        text={client.name}
        onPress={onClear}
        trailing={
          <IconButton icon={X} label={t('common.clear', { field: label })} onPress={onClear} />
        }
      />
      {projects.length > 0 && (
        <FormSelect
          control={control}
          name="projectId"
          label={t('home.project')}
          options={options}
        />
      )}
    </>
  );
}
