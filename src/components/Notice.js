import { View } from 'react-native';
import { ButtonRow } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const LOOKS = {
  warning: { ground: 'tertiaryContainer', tone: 'onTertiaryContainer', role: 'group' },
  error: { ground: 'errorContainer', tone: 'onErrorContainer', role: 'alert' },
};

/** A tinted card that stays until it is dealt with. Its children are the buttons that do. */
export function Notice({ kind, icon, message, children }) {
  const { ground, tone, role } = LOOKS[kind];
  return (
    <Card ground={ground} role={role}>
      <View style={layout.row}>
        <Icon name={icon} tone={tone} />
        <Text tone={tone} style={layout.fill}>
          {message}
        </Text>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}
