import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../contexts/WordingContext';
import { useReadAloud } from '../../hooks/useReadAloud';
import { Button } from '../Button';
import { layout } from '../layout';
import { Hint } from '../Text';

export const ResultTools = memo(function ResultTools({ results, canSave, onOpenSheet }) {
  const { t } = useWording();
  const { voice, isReading, start, stop } = useReadAloud(results);

  return (
    <View style={layout.wrap}>
      {voice ? (
        <Button
          kind="outlined"
          grows
          icon={isReading ? 'stop' : 'volume-high'}
          label={t(isReading ? 'search.stop' : 'search.readAloud')}
          onPress={isReading ? stop : start}
        />
      ) : (
        <Hint variant="bodySmall" style={styles.noVoice}>
          {voice === null && t('search.noVoice')}
        </Hint>
      )}
      <Button
        kind="filled"
        grows
        icon="bookmark-outline"
        label={t('common.save')}
        disabled={!canSave}
        onPress={() => onOpenSheet('save')}
      />
    </View>
  );
});

const styles = StyleSheet.create({ noVoice: { flexGrow: 2, flexBasis: '45%' } });
