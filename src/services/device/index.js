import { files } from './files';
import { locale } from './locale';
import { picker } from './picker';
import { printer } from './printer';
import { shell } from './shell';
import { snapshot } from './snapshot';
import { speech } from './speech';
import { storage } from './storage';

/** Everything the app asks of the phone. An entry point hands it to `App`. */
export const deviceServices = { storage, locale, picker, files, printer, snapshot, speech, shell };
