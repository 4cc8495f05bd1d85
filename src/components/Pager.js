import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../constants/theme';
import { IconButton } from './Button';
import { layout } from './layout';
import { Tap } from './Tap';
import { LiveText, Text } from './Text';

const TONE = 'onPrimaryContainer';

/** A tinted banner that steps back and forth. With `onJump`, its title is a button too. */
export function Pager({ title, subtitle, previousLabel, nextLabel, jumpLabel, onStep, onJump }) {
  const { paint } = useTheme();
  const words = (
    <>
      <LiveText variant="titleMedium" tone={TONE} centered>
        {title}
      </LiveText>
      {subtitle && (
        <Text variant="bodyMedium" tone={TONE} centered>
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <View style={[styles.banner, paint.ground('primaryContainer')]}>
      <IconButton
        icon="chevron-left"
        tone={TONE}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      {onJump ? (
        <Tap
          onPress={onJump}
          aria-label={`${jumpLabel}, ${title}, ${subtitle}`}
          style={layout.fill}
        >
          {words}
        </Tap>
      ) : (
        <View style={layout.fill}>{words}</View>
      )}
      <IconButton icon="chevron-right" tone={TONE} label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.card,
  },
});
