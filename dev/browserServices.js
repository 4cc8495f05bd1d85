import { shell } from '../src/services/device/shell';
import { speech } from '../src/services/device/speech';
import { fillWithSample } from './sample/fillWithSample';
import { files } from './standIns/files';
import { locale } from './standIns/locale';
import { picker } from './standIns/picker';
import { printer } from './standIns/printer';
import { snapshot } from './standIns/snapshot';
import { openStorage } from './standIns/storage';

const DEFAULT_SEED = 1;

function servicesOn(databaseName) {
  const storage = openStorage(databaseName);
  return { storage, locale, picker, files, printer, snapshot, speech, shell };
}

/** `?sample=N&seed=S` opens N years of sample records, in a database of their own. */
export async function prepareBrowserServices() {
  const query = new URLSearchParams(window.location.search);
  if (!query.has('sample')) return servicesOn('rooflamp');

  const years = Number(query.get('sample'));
  const seed = Number(query.get('seed') ?? DEFAULT_SEED);
  const services = servicesOn(`rooflamp-sample-${years}-${seed}`);
  await fillWithSample(services.storage, { years, seed, services });
  return services;
}
