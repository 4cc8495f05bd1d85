import { useEffect, useEffectEvent } from 'react';
import { v4 as newId } from 'uuid';
import { useDialogs } from '../contexts/DialogContext';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useServices } from '../contexts/ServicesContext';
import { useUnsavedTrips } from '../contexts/UnsavedTripsContext';
import { useWording } from '../contexts/WordingContext';
import { findById } from '../domain/book/lookups';

/**
 * A shift editor with no input opens blank if its shift is not in `book`. The shift may be in a
 * damaged month, so the editor gets a new id, and saving it cannot replace the original.
 */
function replaceMissingShiftId(editors, book) {
  const shiftEditor = editors.find(({ name }) => name === 'ShiftEditor');
  if (!shiftEditor || shiftEditor.input || findById(book.shifts, shiftEditor.params.id)) {
    return editors;
  }

  const id = newId();
  return editors.map((editor) => {
    const { name, params } = editor;
    if (name === 'ShiftEditor') return { ...editor, params: { ...params, id } };
    if (name !== 'TripEditor') return editor;
    return { ...editor, params: { ...params, shift: { ...params.shift, id } } };
  });
}

/** Offers back the editors that were open, with their input, when the app was last killed. */
export function useDraftOffer(navigation) {
  const { drafts } = useServices();
  const { t } = useWording();
  const dialogs = useDialogs();
  const actions = useLogbookActions();
  const { setHeld } = useUnsavedTrips();

  const offer = useEffectEvent(async (editors) => {
    if (!editors.length) return;
    const goesOn = await dialogs.ask({
      title: t('editor.draftTitle'),
      message: t('editor.draftMessage'),
      isRequired: true,
      choices: [
        { label: t('common.discard') },
        { label: t('editor.continue'), kind: 'filled', value: true },
      ],
    });
    if (!goesOn) {
      drafts.discard();
      return;
    }

    // The record may have been stored just before the kill, in any month.
    const { book } = await dialogs.during(t('common.loading'), actions.loadAll);
    setHeld(editors.flatMap(({ input }) => input?.unsavedTrips ?? []));
    const routes = replaceMissingShiftId(editors, book).map(({ name, params, input }) => ({
      name,
      params: { ...params, draft: input },
    }));
    navigation.reset({ index: routes.length, routes: [{ name: 'Tabs' }, ...routes] });
  });

  useEffect(() => {
    drafts.recall().then((editors) => offer(editors));
  }, [drafts]);
}
