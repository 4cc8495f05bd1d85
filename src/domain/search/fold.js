import { cacheByText } from '../caches';

const KATAKANA_TO_HIRAGANA = -0x60;
// Letters that Unicode does not take apart, and the sigma that lower case writes in two ways.
const PLAIN_LETTERS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ς: 'σ' };

/** Ignores case, width, Latin accents and katakana versus hiragana. Voiced marks still count. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[ßøłđħıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

/** For text from the records, where the same few places recur thousands of times. */
export const foldStored = cacheByText(fold);
