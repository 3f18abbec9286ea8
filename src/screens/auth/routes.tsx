import { Stack } from '../../navigation/stack';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { SelfProfileScreen } from './SelfProfileScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthRouteParams = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  SelfProfile: undefined;
};

export const authRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Email" component={EmailScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);

export const selfProfileRoute = <Stack.Screen name="SelfProfile" component={SelfProfileScreen} />;
