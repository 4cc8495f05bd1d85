import { useNavigation } from '@react-navigation/native';
import { useLogbook } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { goalForm, payAsTyped, createRateSchema, templateOf } from '../../domain/entry/payForm';
import { useToday } from '../../hooks/useClock';
import { useTermsChange } from '../../hooks/useTermsChange';
import { startDayInWords } from '../../i18n/phrases';
import { Card } from '../Card';
import { AmountField, DecimalField } from '../fields/NumberFields';
import { FormSheet } from '../FormSheet';
import { Row } from '../Row';
import { StartDaySheet } from './CalendarSheets';

/** Its open sheet is a prop, because "Set in Settings" opens one from other tabs. */
export function PayCard({ sheet, onSheet }) {
  const navigation = useNavigation();
  const { settings } = useLogbook().book;
  const wording = useWording();
  const today = useToday();
  const changeTerms = useTermsChange();
  const { t, format, write } = wording;
  const { periodStartDay, goalPerPeriod, commissionRate, payRule } = settings;
  const hasRate = commissionRate !== null;
  const onClose = () => onSheet(undefined);

  return (
    <Card title={t('settings.pay')}>
      <Row
        icon="calendar-range"
        title={t('settings.startDay')}
        description={startDayInWords(wording, periodStartDay, today)}
        onPress={() => onSheet('startDay')}
      />
      <Row
        icon="flag-checkered"
        title={t('settings.goal')}
        description={goalPerPeriod ? format.money(goalPerPeriod) : t('common.notSet')}
        onPress={() => onSheet('goal')}
      />
      <Row
        icon="percent-outline"
        title={t('settings.rate')}
        description={hasRate ? format.percent(commissionRate) : t('common.notSet')}
        onPress={() => onSheet('rate')}
      />
      <Row
        icon="calculator-variant-outline"
        title={t('pay.title')}
        description={
          payRule && hasRate
            ? t(`pay.templates.${templateOf(payAsTyped(settings, write))}`)
            : t('pay.invitation')
        }
        onPress={() => navigation.navigate('PayEditor')}
      />

      {sheet === 'startDay' && <StartDaySheet onClose={onClose} />}
      {sheet === 'goal' && (
        <FormSheet
          title={t('settings.goal')}
          schemaOf={goalForm}
          values={{ goalPerPeriod: write.amount(goalPerPeriod) }}
          onSave={changeTerms}
          onClose={onClose}
        >
          <AmountField
            name="goalPerPeriod"
            label={t('settings.goalField')}
            hint={t('settings.goalHint')}
            isLarge
            autoFocus
          />
        </FormSheet>
      )}
      {sheet === 'rate' && (
        <FormSheet
          title={t('settings.rate')}
          schemaOf={(rules) => createRateSchema(rules, payRule)}
          values={{ commissionRate: write.number(commissionRate) }}
          onSave={changeTerms}
          onClose={onClose}
        >
          <DecimalField
            name="commissionRate"
            label={t('pay.commissionRate')}
            hint={t('settings.rateHint')}
            isLarge
            autoFocus
          />
        </FormSheet>
      )}
    </Card>
  );
}
