import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Card } from '../Card';
import { layout } from '../layout';
import { ShiftRow, TripRow } from '../RecordRows';

const Result = memo(function Result({ result, open }) {
  return (
    <Card role={undefined} style={styles.result}>
      {result.trip ? (
        <TripRow {...result} isDated onOpen={open.trip} />
      ) : (
        <ShiftRow shift={result.shift} dateStyle="full" onOpen={open.shift} />
      )}
    </Card>
  );
});

// By position, so that a keystroke updates the rows in view instead of rebuilding them.
const keyOf = (_result, index) => String(index);

export function Results({ results, criteria, header, empty }) {
  const list = useRef(null);
  // Until the driver scrolls, a keystroke draws no rows beyond those in view.
  const [scrolledThrough, setScrolledThrough] = useState(null);
  useEffect(() => {
    if (scrolledThrough && scrolledThrough !== criteria)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrolledThrough, criteria]);

  const open = useOpenEditor();
  const drawResult = useCallback(({ item }) => <Result result={item} open={open} />, [open]);

  return (
    <FlatList
      data={results}
      keyExtractor={keyOf}
      renderItem={drawResult}
      ListHeaderComponent={<View style={layout.stack}>{header}</View>}
      ListEmptyComponent={empty}
      ref={list}
      initialNumToRender={7}
      windowSize={scrolledThrough === criteria ? 9 : 1}
      onScroll={({ nativeEvent }) =>
        nativeEvent.contentOffset.y > 0 && setScrolledThrough(criteria)
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: GAP.md, paddingTop: GAP.sm },
  result: { marginTop: GAP.sm, paddingVertical: GAP.xs, paddingHorizontal: GAP.sm + GAP.xs },
});
