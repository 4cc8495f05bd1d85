import { memo } from 'react';
import { Portal } from 'react-native-paper';
import { UnopenedScreen } from '../screens/UnopenedScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { CrashBoundary } from './CrashBoundary';
import { RootStack } from './RootStack';

/** What the app opens on. Sheets get a host inside the boundary, so that their crashes reach it. */
export const Entrance = memo(function Entrance({ trouble, isWelcomed }) {
  if (trouble) return <UnopenedScreen trouble={trouble} />;
  return (
    <CrashBoundary>
      <Portal.Host>{isWelcomed ? <RootStack /> : <WelcomeScreen />}</Portal.Host>
    </CrashBoundary>
  );
});
