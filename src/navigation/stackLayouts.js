import { useIsFocused } from '@react-navigation/native';
import { Covered } from '../components/Covered';
import { StillLoading } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useMonthsLoaded } from '../hooks/useMonthsLoaded';

const Stacked = ({ children }) => <Covered isCovered={!useIsFocused()}>{children}</Covered>;

/** An editor opens once its month has been read, so that it never shows a record without its trips. */
function OnceRead({ date, children }) {
  if (useMonthsLoaded({ start: date, end: date })) return children;
  return (
    <Screen>
      <StillLoading />
    </Screen>
  );
}

export const stackedLayout = ({ children }) => <Stacked>{children}</Stacked>;

// The key starts the form afresh for each record, as "Save and add another" needs.
export const recordEditorLayout = ({ route: { params }, children }) => (
  <Stacked>
    <OnceRead key={params.id} date={params.date}>
      {children}
    </OnceRead>
  </Stacked>
);
