import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../contexts/WordingContext';
import { Button, ButtonRow } from '../Button';
import { Grid } from '../Grid';
import { layout } from '../layout';
import { markOptions } from '../options';
import { Hint } from '../Text';

/** `brush` is the mark that a tap paints, 'clear', or null outside plan mode. */
export const PlanTools = memo(function PlanTools({ brush, onBrush }) {
  const navigation = useNavigation();
  const { t } = useWording();

  if (!brush) {
    return (
      <ButtonRow>
        <Button
          kind="outlined"
          grows
          label={t('rota.title')}
          onPress={() => navigation.navigate('RotaEditor')}
        />
        <Button
          kind="filled"
          grows
          icon="brush"
          label={t('calendar.planDays')}
          onPress={() => onBrush('work')}
        />
      </ButtonRow>
    );
  }

  return (
    <View style={layout.stack}>
      <Grid
        name={t('calendar.plan')}
        columns={4}
        variant="labelMedium"
        options={[...markOptions(t), { value: 'clear', label: t('calendar.clearPlan') }]}
        chosen={brush}
        onChoose={onBrush}
      />
      <View style={layout.row}>
        <Hint style={layout.fill}>{t('calendar.paintHint')}</Hint>
        <Button kind="filled" label={t('common.done')} onPress={() => onBrush(null)} />
      </View>
    </View>
  );
});
