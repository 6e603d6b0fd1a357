import type { SignInRoutes, SignUpRoutes } from '../../routes/signIn';
import { CodeScreen } from '../../screens/CodeScreen';
import { EmailScreen } from '../../screens/EmailScreen';
import { NicknameScreen } from '../../screens/NicknameScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import type { ScreenTable } from '../screenTable';

export const signInScreens: ScreenTable<SignInRoutes> = {
  Welcome: { component: WelcomeScreen, path: 'welcome' },
  Email: { component: EmailScreen, path: 'sign-in' },
  Code: { component: CodeScreen, path: 'sign-in/code' },
};

export const signUpScreens: ScreenTable<SignUpRoutes> = {
  Nickname: { component: NicknameScreen, path: 'sign-in/nickname' },
};
