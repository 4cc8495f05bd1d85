import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FARE_SOURCE_ICONS } from '../../constants/icons';
import { useWording } from '../../contexts/WordingContext';
import { ALL_TIME } from '../../domain/book/lookups';
import { sumOf } from '../../domain/lists';
import { divideRounded } from '../../domain/money';
import { NO_CRITERIA } from '../../domain/search/matching';
import { patternsIn } from '../../domain/statistics';
import { joinFacts } from '../../i18n/wording';
import { Card } from '../Card';
import { BarChart } from '../charts/BarChart';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { Rankings } from './Rankings';

const overallAverage = (rows) => divideRounded(sumOf(rows, 'total'), sumOf(rows, 'count'));

function AverageChart({ rows, labelOf, nameOf = labelOf, counted, ...props }) {
  const { t } = useWording();
  const bars = rows.map(({ key, average, count }) => ({
    label: labelOf(key),
    name: nameOf(key),
    value: average,
    count: t(`count.${counted}`, { count }),
  }));
  return <BarChart bars={bars} average={overallAverage(rows)} {...props} />;
}

function TripSplit({ title, rows, lookOf, onOpen }) {
  const { t, format } = useWording();
  return (
    rows.length > 0 && (
      <Card title={title}>
        {rows.map((row, index) => (
          <Row
            key={index}
            {...lookOf(row)}
            amount={format.money(row.total)}
            description={joinFacts(
              t('count.trips', { count: row.count }),
              `${t('figure.average')} ${format.money(row.average)}`,
            )}
            onPress={() => onOpen(row.key)}
          />
        ))}
      </Card>
    )
  );
}

/** Rankings and patterns for a period, or for ALL_TIME. */
export const Patterns = memo(function Patterns({ book, range }) {
  const navigation = useNavigation();
  const { t, format, firstWeekday } = useWording();
  const { ranking, byWeekday, byHour, topPlaces, bySource } = patternsIn(book, range, firstWeekday);
  if (!ranking.length) return null;

  const isAllTime = range === ALL_TIME;
  const scope = isAllTime ? t('range.allTime') : format.range(range, 'dayInYear');
  const dates = isAllTime ? {} : { dateFrom: range.start, dateTo: range.end };
  const searchTrips = (filter) =>
    navigation.navigate('Search', {
      request: { criteria: { ...NO_CRITERIA, ...dates, ...filter }, kind: 'trips' },
    });
  const shareOf = (total) => format.percent(divideRounded(total * 100, sumOf(bySource, 'total')));

  return (
    <>
      <Rankings ranking={ranking} dateStyle={isAllTime ? 'full' : 'dayOfWeek'} />
      <AverageChart
        title={t('chart.byWeekday')}
        scope={scope}
        rows={byWeekday}
        labelOf={(weekday) => format.weekday(weekday)}
        nameOf={(weekday) => format.weekday(weekday, 'wide')}
        counted="shifts"
      />
      {byHour.length > 0 ? (
        <AverageChart
          title={t('chart.byHour')}
          scope={scope}
          rows={byHour}
          labelOf={format.hour}
          counted="trips"
        />
      ) : (
        <Card title={t('chart.byHour')}>
          <EmptyState icon="clock-outline" message={t('reports.noTrips')} />
        </Card>
      )}
      <TripSplit
        title={t('reports.topPlaces')}
        rows={topPlaces}
        lookOf={({ key }) => ({ icon: 'map-marker-outline', title: key })}
        onOpen={(pickupPlace) => searchTrips({ pickupPlace, wholePlace: pickupPlace })}
      />
      <TripSplit
        title={t('reports.bySource')}
        rows={bySource}
        lookOf={({ key, total }) => ({
          icon: FARE_SOURCE_ICONS[key],
          title: joinFacts(t(`fareSource.${key}`), shareOf(total)),
        })}
        onOpen={(fareSource) => searchTrips({ fareSource })}
      />
    </>
  );
});
