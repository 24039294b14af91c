import { BusinessScreen } from './business-screen';
import { BusinessSetupScreen } from './business-setup-screen';
import { CurrencyScreen } from './currency-screen';
import { EstimateDefaultsScreen } from './estimate-defaults-screen';
import { MarkupSettingsScreen } from './markup-settings-screen';
import { NumberingScreen } from './numbering-screen';
import { SettingsScreen } from './settings-screen';
import { TaxScreen } from './tax-screen';

export const settingsRoutes = {
  Settings: { screen: () => SettingsScreen, path: 'settings' },
  BusinessSetup: { screen: () => BusinessSetupScreen, path: 'setup' },
  BusinessSettings: { screen: () => BusinessScreen, path: 'settings/business' },
  CurrencySettings: { screen: () => CurrencyScreen, path: 'settings/currency' },
  TaxSettings: { screen: () => TaxScreen, path: 'settings/tax' },
  NumberingSettings: { screen: () => NumberingScreen, path: 'settings/numbering' },
  EstimateSettings: { screen: () => EstimateDefaultsScreen, path: 'settings/estimates' },
  MarkupSettings: { screen: () => MarkupSettingsScreen, path: 'settings/markup' },
};
