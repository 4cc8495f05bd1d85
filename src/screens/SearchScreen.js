import { memo, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { Choices } from '../components/Chip';
import { DamageNotice } from '../components/DamageNotice';
import { EmptyState, StillLoading } from '../components/EmptyState';
import { optionsOf } from '../components/options';
import { Screen } from '../components/Screen';
import { FiltersSheet } from '../components/search/FiltersSheet';
import { History } from '../components/search/History';
import { Results } from '../components/search/Results';
import { ResultTools } from '../components/search/ResultTools';
import { SearchControls } from '../components/search/SearchControls';
import { SearchNameSheet } from '../components/search/SearchNameSheet';
import { Sheet } from '../components/Sheet';
import { LiveText } from '../components/Text';
import { useWording } from '../contexts/WordingContext';
import { NONE } from '../domain/lists';
import { hasCriteria, NO_CRITERIA } from '../domain/search/matching';
import { useSearch } from '../hooks/useSearch';
import { useSearchHistory } from '../hooks/useSearchHistory';
import { countsInWords } from '../i18n/phrases';

const HISTORY_IN_VIEW = 3;

const Kinds = memo(function Kinds(props) {
  const { t } = useWording();
  return (
    <Choices
      name={t('search.show')}
      options={optionsOf(t, 'search', ['all', 'shifts', 'trips'])}
      {...props}
    />
  );
});

export function SearchScreen({ route }) {
  const wording = useWording();
  const { criteria, kind, found, change, narrow, run } = useSearch(route.params?.request);
  const history = useSearchHistory();
  const [sheet, setSheet] = useState(null);
  const { t } = wording;

  const isFiltered = hasCriteria(criteria);
  const results = found?.[kind] ?? NONE;
  const countLabel =
    found &&
    countsInWords(wording, {
      shifts: found.shifts.length,
      trips: found.all.length - found.shifts.length,
    });
  const openSheet = useCallback((name) => {
    // On a phone, the covered search bar would keep the focus and the keyboard.
    Keyboard.dismiss();
    setSheet(name);
  }, []);
  const closeSheet = () => setSheet(null);

  function runSaved(search) {
    closeSheet();
    run(search);
  }

  const header = (
    <>
      <DamageNotice />
      {!isFiltered && history.newestFirst.length > 0 && (
        <Card title={t('search.history')}>
          <History limit={HISTORY_IN_VIEW} onRun={run} />
          {history.newestFirst.length > HISTORY_IN_VIEW && (
            <Button label={t('common.showAll')} onPress={() => openSheet('history')} />
          )}
        </Card>
      )}
      {found && (
        <View>
          <LiveText variant="titleMedium" role="heading" aria-level={2}>
            {countLabel}
          </LiveText>
          <Kinds chosen={kind} onChoose={narrow} />
        </View>
      )}
    </>
  );

  const nothingFound = isFiltered ? (
    <EmptyState icon="magnify-close" message={t('search.noMatches')}>
      <Button kind="tonal" label={t('search.clearAll')} onPress={() => change(NO_CRITERIA)} />
    </EmptyState>
  ) : (
    <EmptyState icon="text-box-search-outline" message={t('search.nothingYet')} />
  );

  return (
    <Screen
      isTab
      scrolls={false}
      title={t('tab.Search')}
      right={
        <IconButton
          icon="history"
          label={t('search.history')}
          onPress={() => openSheet('history')}
        />
      }
      footer={<ResultTools results={results} canSave={isFiltered} onOpenSheet={openSheet} />}
    >
      <SearchControls
        criteria={criteria}
        onChange={change}
        onOpenFilters={() => openSheet('filters')}
      />
      <Results
        results={results}
        criteria={criteria}
        header={header}
        empty={found ? nothingFound : <StillLoading />}
      />

      {sheet === 'filters' && (
        <FiltersSheet
          criteria={criteria}
          countLabel={countLabel}
          onChange={change}
          onClose={closeSheet}
        />
      )}
      {sheet === 'save' && (
        <SearchNameSheet
          title={t('search.saveTitle')}
          search={{ criteria }}
          onSave={(named) => history.save({ ...named, criteria })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'history' && (
        <Sheet title={t('search.history')} onClose={closeSheet}>
          <History onRun={runSaved} />
        </Sheet>
      )}
    </Screen>
  );
}
