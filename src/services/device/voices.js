// Apple files its Cantonese voices under Chinese, by region.
const CANTONESE_REGIONS = ['HK', 'MO'];

// Engines write `zh-TW`, `zh_TW` or `cmn-Hant-TW` for one and the same thing.
function splitTag(tag) {
  const [language, ...rest] = tag.split(/[-_]/);
  return {
    language: language === 'cmn' ? 'zh' : language,
    region: rest.find((subtag) => subtag.length === 2),
  };
}

function speaks(voice, wantedLanguage) {
  const { language, region } = splitTag(voice.language);
  const isCantonese = language === 'zh' && CANTONESE_REGIONS.includes(region);
  return language === wantedLanguage && !isCantonese;
}

// Android's network voices would send the driver's records to a server.
function staysOnPhone(voice) {
  return !/-network$/.test(voice.identifier);
}

/** A voice for the language, in the accent that the tag names or else that of the phone's region. */
export function chooseVoice(voices, languageTag, phoneRegion) {
  const { language, region = phoneRegion } = splitTag(languageTag);
  const usable = voices.filter((voice) => speaks(voice, language) && staysOnPhone(voice));
  return usable.find((voice) => splitTag(voice.language).region === region) ?? usable[0] ?? null;
}
