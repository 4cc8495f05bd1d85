import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useWording } from '../../contexts/WordingContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { fileName } from '../../i18n/fileName';
import { IconButton } from '../Button';
import { Card, Heading } from '../Card';
import { layout } from '../layout';
import { Hint, LiveText } from '../Text';

/**
 * The part above the readout is what "Share image" captures. A capture starts transparent, so that
 * part has its own opaque colour and square corners.
 */
export function ChartCard({ title, scope, readout, children }) {
  const { paint } = useTheme();
  const { snapshot } = useServices();
  const { t } = useWording();
  const { attempt } = useAttempt();
  const oneAtATime = useOneAtATime();
  const picture = useRef(null);

  const share = () =>
    oneAtATime(() =>
      attempt(() => snapshot.share(picture, fileName([title, scope], 'png')), 'image'),
    );

  return (
    <Card aria-label={title} style={styles.card}>
      <View
        ref={picture}
        collapsable={false}
        style={[styles.picture, paint.ground('surfaceVariant')]}
      >
        <Heading>{title}</Heading>
        <Hint>{scope}</Hint>
        {children}
      </View>
      <View style={[layout.row, styles.tools]}>
        <LiveText
          variant={readout ? 'titleSmall' : 'bodyMedium'}
          tone={readout ? 'onSurface' : 'onSurfaceVariant'}
          style={layout.fill}
        >
          {readout || t('chart.tapHint')}
        </LiveText>
        <IconButton icon="share-variant" tone="primary" label={t('chart.share')} onPress={share} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { padding: GAP.md, paddingBottom: GAP.sm, gap: GAP.xs },
  tools: { paddingLeft: GAP.md, paddingRight: GAP.xs, paddingBottom: GAP.xs },
});
