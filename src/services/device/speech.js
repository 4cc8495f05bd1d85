import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { locale } from './locale';
import { chooseVoice } from './voices';

const VOICE_QUERY_TIMEOUT_MS = 3000;

// Engines report a stop as a stop, an error or not at all, so `stop` ends these itself.
const unfinishedUtterances = new Set();

// The query never answers when the engine does not start, and rejects on some phones.
function listVoices() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), VOICE_QUERY_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

async function findVoice(languageTag) {
  return chooseVoice(await listVoices(), languageTag, locale.read().region);
}

// Android takes `ja` but not `ja-JP`, so there the voice's name carries the region. On iOS the
// full tag selects the system's own choice, where a name might be one of the novelty voices.
function toVoiceOptions({ identifier, language }) {
  return Platform.OS === 'android'
    ? { language: language.split('-')[0], voice: identifier }
    : { language };
}

function utter(text, voice) {
  let markStopped;
  return new Promise((resolve, reject) => {
    markStopped = () => resolve(false);
    unfinishedUtterances.add(markStopped);
    Speech.speak(text, {
      ...toVoiceOptions(voice),
      onDone: () => resolve(true),
      onStopped: markStopped,
      onError: reject,
    });
  }).finally(() => unfinishedUtterances.delete(markStopped));
}

/** Resolves true when the text was spoken to its end, and false when it was stopped. */
async function say(text, voice) {
  // Text over the engine's limit fails with no callback, so it goes in pieces.
  const limit = Speech.maxSpeechInputLength;
  for (let start = 0; start < text.length; start += limit) {
    if (!(await utter(text.slice(start, start + limit), voice))) return false;
  }
  return true;
}

function stop() {
  unfinishedUtterances.forEach((markStopped) => markStopped());
  return Speech.stop();
}

export const speech = { findVoice, say, stop };
