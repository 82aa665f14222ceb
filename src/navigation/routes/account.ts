import { ResetPasswordScreen } from '../../screens/ResetPasswordScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { SignUpScreen } from '../../screens/SignUpScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import type { ScreenDefinitions } from '../types';

export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
};

export const accountScreens: ScreenDefinitions<AccountParams> = {
  Welcome: { component: WelcomeScreen },
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  ResetPassword: { component: ResetPasswordScreen },
};
