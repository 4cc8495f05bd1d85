import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useWording } from '../contexts/WordingContext';
import { resultInWords } from '../i18n/phrases';
import { useAttempt } from './useAttempt';
import { useOnForeground } from './useClock';

/** Undefined while it is being looked for, and null where the phone has none for the language. */
function useVoice(language) {
  const { speech } = useServices();
  const [voices, setVoices] = useState({});

  const lookForVoice = useCallback(() => {
    speech
      .findVoice(language)
      .then((voice) => setVoices((known) => ({ ...known, [language]: voice })));
  }, [speech, language]);

  useEffect(lookForVoice, [lookForVoice]);
  // The driver may have gone to install one.
  useOnForeground(lookForVoice);
  return voices[language];
}

/** Speaks the count, then one result an utterance. Stops on leaving and when the results change. */
export function useReadAloud(results) {
  const { speech } = useServices();
  const wording = useWording();
  const { attempt } = useAttempt();
  const voice = useVoice(wording.language);
  const [isReading, setIsReading] = useState(false);
  const reading = useRef(null);

  const stop = useCallback(() => {
    if (!reading.current) return;
    reading.current = null;
    setIsReading(false);
    speech.stop();
  }, [speech]);

  useFocusEffect(useCallback(() => stop, [stop]));
  useEffect(() => stop, [stop, results]);

  async function start() {
    const { t } = wording;
    const thisReading = Symbol('reading');
    reading.current = thisReading;
    setIsReading(true);

    const say = async (text) => (await speech.say(text, voice)) && reading.current === thisReading;
    const tripCount = results.filter((result) => result.trip).length;
    await attempt(async () => {
      let goesOn = await say(
        t('speech.found', {
          shifts: t('count.shifts', { count: results.length - tripCount }),
          trips: t('count.trips', { count: tripCount }),
        }),
      );
      for (let index = 0; goesOn && index < results.length; index += 1) {
        goesOn = await say(resultInWords(wording, results[index]));
      }
    }, 'speech');
    if (reading.current === thisReading) stop();
  }

  return { voice, isReading, start, stop };
}
