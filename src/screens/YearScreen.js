import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../components/Card';
import { DamageNotice } from '../components/DamageNotice';
import { StillLoading } from '../components/EmptyState';
import { Pager } from '../components/Pager';
import { EarningsCard } from '../components/reports/EarningsCard';
import { FigureLine } from '../components/Row';
import { YearStartSetting } from '../components/settings/TrackingCard';
import { StackedScreen } from '../components/StackedScreen';
import { Hint } from '../components/Text';
import { GAP, RADIUS } from '../constants/theme';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { plusMonths } from '../domain/dates';
import { earningsIn } from '../domain/earnings';
import { monthsOfYear, yearOf } from '../domain/periods';
import { useToday } from '../hooks/useClock';
import { earningsInWords } from '../i18n/phrases';
import { joinFacts } from '../i18n/wording';

function MonthByMonth({ book, year }) {
  const { colors } = useTheme();
  const wording = useWording();
  const { t, format } = wording;
  const months = monthsOfYear(year).map((range) => ({ range, ...earningsIn(book, range) }));
  const largest = Math.max(1, ...months.map(({ takeHome }) => Math.abs(takeHome)));

  return (
    <Card title={t('year.byMonth')}>
      {months.map((month, index) => {
        const tone = month.takeHome < 0 ? 'error' : 'secondary';
        const width = `${(Math.abs(month.takeHome) / largest) * 100}%`;
        const parts = earningsInWords(wording, month).map(
          ({ label, value }) => `${label} ${value}`,
        );
        const isEmpty = !month.shiftCount && !month.expenses;
        return (
          <View key={index} style={styles.month}>
            <FigureLine
              label={format.range(month.range)}
              value={format.money(isEmpty ? null : month.takeHome)}
              tone={isEmpty ? 'onSurfaceVariant' : tone}
            />
            {!isEmpty && <View style={[styles.bar, { width, backgroundColor: colors[tone] }]} />}
            {!isEmpty && <Hint variant="bodySmall">{joinFacts(...parts)}</Hint>}
          </View>
        );
      })}
    </Card>
  );
}

export function YearScreen() {
  const { book, isLoaded } = useLogbook();
  const { t, format } = useWording();
  const today = useToday();
  const [yearsAway, setYearsAway] = useState(0);
  const year = yearOf(plusMonths(today, 12 * yearsAway), book.settings.yearStart);

  return (
    <StackedScreen title={t('year.title')}>
      <DamageNotice />
      <Pager
        title={format.date(year.start, 'year')}
        subtitle={format.range(year, 'dayInYear')}
        previousLabel={t('year.previous')}
        nextLabel={t('year.next')}
        onStep={(step) => setYearsAway(yearsAway + step)}
      />
      {isLoaded ? (
        <>
          <EarningsCard book={book} range={year} />
          <MonthByMonth book={book} year={year} />
        </>
      ) : (
        <StillLoading />
      )}
      <Card>
        <YearStartSetting />
      </Card>
    </StackedScreen>
  );
}

const styles = StyleSheet.create({
  month: { gap: GAP.xs, paddingVertical: GAP.xs },
  bar: { height: GAP.sm, borderRadius: RADIUS.pill },
});
