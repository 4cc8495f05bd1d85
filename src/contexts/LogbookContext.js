import { useEffect, useReducer, useState } from 'react';
import { CURRENCIES } from '../constants/currencies';
import { emptyBook } from '../domain/book/book';
import { NONE } from '../domain/lists';
import { LANGUAGE_TABLES, supportedLanguage } from '../i18n/languages';
import { createLogbook } from '../services/logbook';
import { guardedContext } from './guardedContext';
import { useServices } from './ServicesContext';

// Apart, so that a view which only acts is not redrawn when the book changes.
const [LogbookContext, useLogbook] = guardedContext('Logbook');
const [ActionsContext, useLogbookActions] = guardedContext('LogbookActions');
export { LogbookContext, useLogbook, useLogbookActions };

function preferencesOf(phone) {
  const language = supportedLanguage(phone.languageTags);
  const isKnown = phone.currency in CURRENCIES;
  return {
    language,
    currency: isKnown ? phone.currency : LANGUAGE_TABLES[language].load().conventions.currency,
  };
}

const unopened = (phone) => ({
  isOpen: false,
  trouble: null,
  book: emptyBook(preferencesOf(phone)),
  pendingMonths: NONE,
  isLoaded: false,
  damaged: NONE,
  lastRestore: null,
});

function reduceLogbook(state, { type, ...news }) {
  switch (type) {
    case 'bookChanged':
      return { ...news, isOpen: true, trouble: null, isLoaded: news.pendingMonths.length === 0 };
    case 'openFailed':
      return { ...state, trouble: news.trouble };
    default:
      throw new Error(`Unknown logbook event: ${type}`);
  }
}

export function LogbookProvider({ children }) {
  const { storage, phone } = useServices();
  const [state, notify] = useReducer(reduceLogbook, phone, unopened);
  const [actions] = useState(() =>
    createLogbook({ storage, preferences: preferencesOf(phone), notify }),
  );

  useEffect(() => {
    actions.open();
  }, [actions]);

  return (
    <ActionsContext value={actions}>
      <LogbookContext value={state}>{children}</LogbookContext>
    </ActionsContext>
  );
}
