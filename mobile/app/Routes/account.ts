import { screenRoute, type ScreenRoutes } from './screenRoute';

export type AccountParams = { NeedsAttention: undefined; DeleteAccount: undefined };

export const accountRoutes: ScreenRoutes<AccountParams> = {
  NeedsAttention: screenRoute(
    'needs-attention',
    () => import('@Screens/NeedsAttention/NeedsAttentionScreen'),
  ),
  DeleteAccount: screenRoute(
    'delete-account',
    () => import('@Screens/DeleteAccount/DeleteAccountScreen'),
  ),
};

export const signedOutRoutes = {
  Intro: screenRoute('welcome', () => import('@Screens/Intro/IntroScreen')),
  SignIn: screenRoute('sign-in', () => import('@Screens/Auth/SignInScreen')),
  SignUp: screenRoute('sign-up', () => import('@Screens/Auth/SignUpScreen')),
  ResetPassword: screenRoute('reset-password', () => import('@Screens/Auth/ResetPasswordScreen')),
};

export type SignedOutParams = Record<keyof typeof signedOutRoutes, undefined>;
