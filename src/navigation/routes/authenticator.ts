import { AddCodeScreen } from '../../screens/AddCodeScreen';
import { AuthenticatorScreen } from '../../screens/AuthenticatorScreen';
import { EditCodeScreen } from '../../screens/EditCodeScreen';
import { ExportCodesScreen } from '../../screens/ExportCodesScreen';
import { ImportCodesScreen } from '../../screens/ImportCodesScreen';
import type { ScreenDefinitions } from '../types';

export type AuthenticatorParams = {
  Authenticator: undefined;
  AddCode: { uri: string } | undefined;
  EditCode: { entryId: string };
  ExportCodes: undefined;
  ImportCodes: undefined;
};

export const authenticatorScreens: ScreenDefinitions<AuthenticatorParams> = {
  Authenticator: { component: AuthenticatorScreen },
  AddCode: { component: AddCodeScreen, path: 'codes/add', isForm: true },
  EditCode: { component: EditCodeScreen, isForm: true },
  ExportCodes: { component: ExportCodesScreen, isForm: true },
  ImportCodes: { component: ImportCodesScreen, isForm: true },
};
