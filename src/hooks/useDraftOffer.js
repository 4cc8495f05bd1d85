import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '../contexts/DialogContext';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useServices } from '../contexts/ServicesContext';
import { useUnsavedTrips } from '../contexts/UnsavedTripsContext';
import { useWording } from '../contexts/WordingContext';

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
    await dialogs.during(t('common.loading'), actions.loadAll);
    setHeld(editors.flatMap(({ input }) => input?.unsavedTrips ?? []));
    const routes = editors.map(({ name, params, input }) => ({
      name,
      params: { ...params, draft: input },
    }));
    navigation.reset({ index: routes.length, routes: [{ name: 'Tabs' }, ...routes] });
  });

  useEffect(() => {
    drafts.recall().then((editors) => offer(editors));
  }, [drafts]);
}
