import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { NO_CRITERIA } from '../../domain/search/matching';
import { filtersInWords } from '../../i18n/phrases';
import { IconButton } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { Icon } from '../Icon';
import { layout } from '../layout';

/** The search bar, and a removable chip for each filter in force. */
export function SearchControls({ criteria, onChange, onOpenFilters }) {
  const { colors, fonts, paint } = useTheme();
  const wording = useWording();
  const { t } = wording;
  const clear = (fields) =>
    onChange(Object.fromEntries(fields.map((name) => [name, NO_CRITERIA[name]])));
  const activeFilters = filtersInWords(wording, criteria);
  const { fontFamily, fontSize } = fonts.bodyLarge;

  return (
    <View style={[layout.column, styles.controls]}>
      <View style={[styles.bar, paint.ground('surfaceVariant'), paint.border('outline')]}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          enterKeyHint="search"
          value={criteria.text ?? ''}
          onChangeText={(text) => onChange({ text: text || null })}
          style={[styles.input, { fontFamily, fontSize, color: colors.onSurface }]}
        />
        {criteria.text ? (
          <IconButton icon="close" label={t('search.clearText')} onPress={() => clear(['text'])} />
        ) : null}
        <IconButton
          icon="tune-variant"
          tone="primary"
          label={t('search.filters')}
          onPress={onOpenFilters}
        />
      </View>
      {activeFilters.length > 0 && (
        <ChipRow scrolls>
          {activeFilters.map(({ fields, label }) => (
            <Chip
              key={fields[0]}
              label={label}
              endIcon="close"
              aria-label={t('search.removeFilter', { label })}
              onPress={() => clear(fields)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GAP.md, paddingBottom: GAP.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAP.sm + GAP.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + GAP.xs,
    paddingHorizontal: GAP.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
