import { ConfirmDeletionScreen } from '../../screens/ConfirmDeletionScreen';
import { CreditHistoryScreen } from '../../screens/CreditHistoryScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { EditNameScreen } from '../../screens/EditNameScreen';
import { LicenseDetailScreen } from '../../screens/LicenseDetailScreen';
import { LicensesScreen } from '../../screens/LicensesScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { StoredDataScreen } from '../../screens/StoredDataScreen';
import { StoreScreen } from '../../screens/StoreScreen';
import type { ScreenDefinitions } from '../types';

export type SettingsParams = {
  Settings: undefined;
  EditName: undefined;
  NotificationSettings: undefined;
  StoredData: undefined;
  Licenses: undefined;
  LicenseDetail: { licenseId: string };
  DeleteAccount: undefined;
  ConfirmDeletion: undefined;
  Store: undefined;
  CreditHistory: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  EditName: { component: EditNameScreen, isForm: true },
  NotificationSettings: { component: NotificationSettingsScreen },
  StoredData: { component: StoredDataScreen },
  Licenses: { component: LicensesScreen },
  LicenseDetail: { component: LicenseDetailScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  ConfirmDeletion: { component: ConfirmDeletionScreen },
  Store: { component: StoreScreen, path: 'store' },
  CreditHistory: { component: CreditHistoryScreen },
};
