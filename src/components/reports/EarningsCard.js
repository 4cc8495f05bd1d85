import { memo } from 'react';
import { Divider } from 'react-native-paper';
import { useWording } from '../../contexts/WordingContext';
import { earningsIn, efficiencyIn, expensesByCategory } from '../../domain/earnings';
import { earningsInWords, efficiencyInWords } from '../../i18n/phrases';
import { joinFacts } from '../../i18n/wording';
import { Card } from '../Card';
import { FigureLine } from '../Row';
import { Hint } from '../Text';
import { Tile, Tiles } from '../Tile';

/** From revenue to take-home, and the tracked ratios, for a period or a year. */
export const EarningsCard = memo(function EarningsCard({ book, range }) {
  const wording = useWording();
  const { t, format } = wording;
  const earnings = earningsIn(book, range);
  const ratios = efficiencyInWords(wording, efficiencyIn(book, range), book.settings.distanceUnit);
  const costs = expensesByCategory(book, range).map(
    ({ category, total }) => `${t(`category.${category}`)} ${format.money(total)}`,
  );

  return (
    <Card title={t('reports.earnings')}>
      {earningsInWords(wording, earnings).map((line) => (
        <FigureLine key={line.label} {...line} />
      ))}
      {costs.length > 0 && <Hint>{joinFacts(...costs)}</Hint>}
      <Divider />
      <FigureLine
        isTotal
        tone={earnings.takeHome < 0 ? 'error' : 'secondary'}
        label={t('figure.takeHome')}
        value={format.money(earnings.takeHome)}
      />
      {ratios.length > 0 && (
        <Tiles>
          {ratios.map((ratio) => (
            <Tile key={ratio.label} {...ratio} />
          ))}
        </Tiles>
      )}
    </Card>
  );
});
