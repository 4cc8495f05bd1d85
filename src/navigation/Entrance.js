import { memo } from 'react';
import { SheetHost } from '../components/SheetHost';
import { UnopenedScreen } from '../screens/UnopenedScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { CrashBoundary } from './CrashBoundary';
import { RootStack } from './RootStack';

/** What the app opens on. Sheets get a host inside the boundary, so that their crashes reach it. */
export const Entrance = memo(function Entrance({ trouble, isWelcomed }) {
  if (trouble) return <UnopenedScreen trouble={trouble} />;
  return (
    <CrashBoundary>
      <SheetHost>{isWelcomed ? <RootStack /> : <WelcomeScreen />}</SheetHost>
    </CrashBoundary>
  );
});
