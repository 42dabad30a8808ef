import { DataSourcesScreen } from '../screens/DataSourcesScreen.js';
import { LegalScreen } from '../screens/LegalScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { UpgradeScreen } from '../screens/UpgradeScreen.js';

/** Screens for the subscription and settings, by route name. */
export const ACCOUNT_ROUTES = {
  Upgrade: UpgradeScreen,
  Settings: SettingsScreen,
  DataSources: DataSourcesScreen,
  Legal: LegalScreen,
};
