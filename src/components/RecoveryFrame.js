import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { layout } from './layout';
import { Screen } from './Screen';
import { View } from 'react-native';

/** What went wrong, over the buttons that lead out of it. */
export function RecoveryFrame({ title, icon, message, children }) {
  return (
    <Screen title={title} footer={<View style={layout.stack}>{children}</View>}>
      <Card role="alert">
        <EmptyState icon={icon} message={message} />
      </Card>
    </Screen>
  );
}
