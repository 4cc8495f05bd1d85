import { useState } from 'react';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useServices } from '../contexts/ServicesContext';
import { useWording } from '../contexts/WordingContext';
import { csvFile, pdfJob } from '../services/documents/exports';
import { useAttempt } from './useAttempt';
import { useOneAtATime } from './useOneAtATime';

/** Prints or shares a range. `busyWith` names the job under way. */
export function useExport(range, withTrips) {
  const actions = useLogbookActions();
  const { files, printer, phone } = useServices();
  const wording = useWording();
  const { attempt } = useAttempt();
  const oneAtATime = useOneAtATime();
  const [busyWith, setBusyWith] = useState(null);

  const run = (name, failure, job) =>
    oneAtATime(async () => {
      setBusyWith(name);
      await attempt(async () => job(await actions.loadAll()), failure);
      setBusyWith(null);
    });

  const pdfOf = (loaded) => pdfJob({ ...loaded, range, withTrips, region: phone.region }, wording);

  return {
    busyWith,
    print: () => run('print', 'print', (loaded) => printer.print(pdfOf(loaded))),
    sharePdf: () => run('pdf', 'pdf', (loaded) => printer.sharePdf(pdfOf(loaded))),
    shareCsv: (table) =>
      run(table, 'csv', ({ book }) => files.share(csvFile({ book, range, table }, wording))),
  };
}
