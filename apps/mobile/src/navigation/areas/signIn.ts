import type { SignInRoutes, SignUpRoutes } from '@/routes/signIn';
import { CodeScreen } from '@/screens/account/CodeScreen';
import { EmailScreen } from '@/screens/account/EmailScreen';
import { NicknameScreen } from '@/screens/account/NicknameScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import type { ScreenTable } from '../screenTable';

export const signInScreens: ScreenTable<SignInRoutes> = {
  Welcome: { component: WelcomeScreen, path: 'welcome' },
  Email: { component: EmailScreen, path: 'sign-in' },
  Code: { component: CodeScreen, path: 'sign-in/code' },
};

export const signUpScreens: ScreenTable<SignUpRoutes> = {
  Nickname: { component: NicknameScreen, path: 'sign-in/nickname' },
};
