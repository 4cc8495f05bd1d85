import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useWording } from '../../contexts/WordingContext';
import { useSearchHistory } from '../../hooks/useSearchHistory';
import { criteriaInWords, searchTitle } from '../../i18n/phrases';
import { IconButton } from '../Button';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { layout } from '../layout';
import { Row } from '../Row';
import { SearchNameSheet } from './SearchNameSheet';

/** The saved searches, newest first, or only the first `limit` of them. */
export function History({ limit, onRun }) {
  const wording = useWording();
  const { newestFirst, edit, remove } = useSearchHistory();
  const [renaming, setRenaming] = useState(null);
  const { t } = wording;

  if (!newestFirst.length) return <EmptyState icon="history" message={t('search.noHistory')} />;
  return (
    <View>
      {newestFirst.slice(0, limit).map((search, index) => (
        <View key={search.id} role="group" aria-label={searchTitle(wording, search)}>
          {index > 0 && <Divider />}
          <Row
            icon="magnify"
            iconTone="primary"
            title={searchTitle(wording, search)}
            description={search.name && criteriaInWords(wording, search.criteria)}
            onPress={() => onRun(search)}
          />
          <View style={layout.spread}>
            <Chip
              role="switch"
              icon="autorenew"
              label={t('search.auto')}
              isChosen={search.auto}
              onPress={() => edit(search, { auto: !search.auto })}
            />
            <View style={[layout.row, layout.pushRight]}>
              <IconButton
                icon="pencil"
                tone="primary"
                label={t('search.rename')}
                onPress={() => setRenaming(search)}
              />
              <IconButton
                icon="delete-outline"
                tone="error"
                label={t('common.delete')}
                onPress={() => remove(search)}
              />
            </View>
          </View>
        </View>
      ))}
      {renaming && (
        <SearchNameSheet
          title={t('search.rename')}
          search={renaming}
          onSave={(changes) => edit(renaming, changes)}
          onClose={() => setRenaming(null)}
        />
      )}
    </View>
  );
}
