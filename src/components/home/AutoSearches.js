import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../../constants/theme';
import { useLogbook } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { searchTitle } from '../../i18n/phrases';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { Hint, Text } from '../Text';

const SearchChip = memo(function SearchChip({ search }) {
  const navigation = useNavigation();
  const { paint } = useTheme();
  const wording = useWording();
  const { t, format } = wording;
  const { id, criteria, lastCount, unseen } = search;

  return (
    <Chip
      icon="magnify"
      label={searchTitle(wording, search)}
      onPress={() => navigation.navigate('Search', { request: { id, criteria } })}
    >
      <Hint>{format.number(lastCount ?? 0)}</Hint>
      {unseen > 0 && (
        <Text
          variant="labelMedium"
          tone="onTertiary"
          centered
          style={[styles.badge, paint.ground('tertiary')]}
        >
          {t('home.unseen', { count: unseen })}
        </Text>
      )}
    </Chip>
  );
});

export function AutoSearches() {
  const { savedSearches } = useLogbook().book;
  const { t } = useWording();
  const automatic = savedSearches.filter((search) => search.auto);
  return (
    automatic.length > 0 && (
      <Card title={t('home.autoSearches')}>
        <ChipRow>
          {automatic.map((search) => (
            <SearchChip key={search.id} search={search} />
          ))}
        </ChipRow>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: GAP.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
});
