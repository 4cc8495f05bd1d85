import { useLogbook } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { partName } from '../../domain/book/partNames';
import { monthOf } from '../../domain/dates';
import { partsInWords } from '../../i18n/phrases';
import { Notice } from '../Notice';

/** Warns that the trip sum of `shift` may be incomplete while its month's trips are damaged. */
export function DamagedTripsNotice({ shift }) {
  const { damaged } = useLogbook();
  const wording = useWording();
  const tripsPart = partName('trips', monthOf(shift.date));
  if (!damaged.some(({ part, dismissed }) => part === tripsPart && !dismissed)) return null;

  const message = wording.t('export.lacks', { parts: partsInWords(wording, [tripsPart]) });
  return <Notice kind="error" icon="alert-circle-outline" message={message} />;
}
