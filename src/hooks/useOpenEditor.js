import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { v4 as newId } from 'uuid';

/** A new record gets its id as its editor opens, so that saving it twice stores it once. */
export function useOpenEditor() {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      shift: ({ id = newId(), date }) => navigation.navigate('ShiftEditor', { id, date }),
      trip: ({ id: shiftId, date, startTime, endTime }, id = newId()) =>
        navigation.navigate('TripEditor', { id, date, shift: { id: shiftId, startTime, endTime } }),
      expense: ({ id = newId(), date }) => navigation.navigate('ExpenseEditor', { id, date }),
    }),
    [navigation],
  );
}
