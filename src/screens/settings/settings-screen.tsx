import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useSettings, useStore } from '@/data/reads';
import { useToday } from '@/data/use-today';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/i18n/languages';
import { describeParts } from '@/parts/common/money-fields';
import { SettingsRow } from '@/parts/common/settings-row';
import { updateSettings } from '@/store/directory/settings';
import { peekNumber } from '@/store/documents/numbers';
import { Screen } from '@/ui/layout/screen';
import { SectionHeading } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { BackupSection } from './backup/backup-section';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('settings.title')}>
      <BusinessRows />
      <LanguageRow />
      <SectionHeading title={t('projects.sections.estimate.title')} />
      <EstimateRows />
      <BackupSection />
    </Screen>
  );
}

function BusinessRows() {
  const locale = useLocale();
  const { t, format } = locale;
  const navigator = useNavigator();
  const { companyName, chargesTax, taxName, vatRate, taxParts, currency } = useSettings();
  const tax =
    vatRate === null
      ? t('settings.notSet')
      : describeParts(taxParts, locale) || `${format.taxName(taxName)} ${format.percent(vatRate)}`;
  return (
    <>
      <SettingsRow
        icon={Store}
        title={t('settings.business')}
        detail={companyName || t('settings.notSet')}
        onPress={() => navigator.navigate('BusinessSettings')}
      />
      <SettingsRow
        icon={Percent}
        title={t('settings.tax')}
        detail={chargesTax ? tax : t('settings.noTax')}
        onPress={() => navigator.navigate('TaxSettings')}
      />
      <SettingsRow
        icon={Coins}
        title={t('settings.currency')}
        detail={currency}
        onPress={() => navigator.navigate('CurrencySettings')}
      />
    </>
  );
}

function LanguageRow() {
  const { t, language: chosen } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const title = t('settings.fields.language');
  async function choose() {
    const language = await dialogs.choose({ title, options: LANGUAGE_OPTIONS, chosen });
    if (language) await store.write(updateSettings, { language });
  }
  return (
    <SettingsRow icon={Languages} title={title} detail={LANGUAGE_NAMES[chosen]} onPress={choose} />
  );
}

/** The markup's row shows no figure, since a client may be looking on. */
function EstimateRows() {
  const { t } = useLocale();
  const navigator = useNavigator();
  const next = useRead(peekNumber, 'estimates', useSettings(), useToday());
  return (
    <>
      <SettingsRow
        icon={Hash}
        title={t('settings.numbering')}
        detail={next?.number ?? ' '}
        onPress={() => navigator.navigate('NumberingSettings')}
      />
      <SettingsRow
        icon={FileText}
        title={t('settings.estimates')}
        onPress={() => navigator.navigate('EstimateSettings')}
      />
      <SettingsRow
        icon={TrendingUp}
        title={t('settings.markup')}
        onPress={() => navigator.navigate('MarkupSettings')}
      />
      <SettingsRow
        icon={LayoutTemplate}
        title={t('templates.title')}
        onPress={() => navigator.navigate('Templates')}
      />
    </>
  );
}
