import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { mergeCriteria, NO_CRITERIA, searchBook } from '../domain/search/matching';
import { useAttempt } from './useAttempt';

/** The criteria in force and what they find. `request` is a saved search that Home has opened. */
export function useSearch(request) {
  const navigation = useNavigation();
  const { book, isLoaded } = useLogbook();
  const actions = useLogbookActions();
  const { attempt } = useAttempt();
  const { shifts, trips, scale } = book;
  const [state, setState] = useState({ criteria: NO_CRITERIA, kind: 'all', scale, request: null });

  if (request && request !== state.request) {
    setState({ criteria: request.criteria, kind: request.kind ?? 'all', scale, request });
  } else if (scale !== state.scale) {
    // Amounts set at another scale would mean something else now.
    setState({
      ...state,
      criteria: { ...state.criteria, amountMin: null, amountMax: null },
      scale,
    });
  }

  useEffect(() => {
    if (!request) return;
    navigation.setParams({ request: undefined });
    if (request.id) attempt(() => actions.markSearchSeen(request.id));
  }, [request, navigation, attempt, actions]);

  const found = useMemo(
    () => (isLoaded ? searchBook({ shifts, trips }, state.criteria) : null),
    [isLoaded, shifts, trips, state.criteria],
  );

  const changers = useMemo(
    () => ({
      change: (changes) =>
        setState((last) => ({ ...last, criteria: mergeCriteria(last.criteria, changes) })),
      narrow: (kind) => setState((last) => ({ ...last, kind })),
      run: ({ id, criteria }) => navigation.setParams({ request: { id, criteria } }),
    }),
    [navigation],
  );
  return { criteria: state.criteria, kind: state.kind, found, ...changers };
}
