import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { LogbookContext, useLogbook } from '../contexts/LogbookContext';

/** A screen out of sight keeps the book that it last showed, so a save redraws only one screen. */
export function WhileFocused({ children }) {
  const latest = useLogbook();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(latest);
  // Amounts are formatted at the latest scale, so a book at another cannot be kept.
  if (shown !== latest && (isFocused || shown.book.scale !== latest.book.scale)) setShown(latest);

  return <LogbookContext value={shown}>{children}</LogbookContext>;
}
