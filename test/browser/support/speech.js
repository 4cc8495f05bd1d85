/** Runs in the page. Headless Chromium has no voices, so this gives it an English one. */
function installVoice() {
  const synthesis = {
    utterance: null,
    getVoices: () => [{ voiceURI: 'english', name: 'English', lang: 'en-US', localService: true }],
    speak(utterance) {
      this.utterance = utterance;
    },
    cancel() {
      this.utterance = null;
    },
  };
  Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
}

function endUtterance() {
  const { utterance } = speechSynthesis;
  speechSynthesis.cancel();
  utterance.dispatchEvent(new Event('end'));
}

/** A voice that takes as long over each sentence as the test wants. Call it before the launch. */
export async function standInVoice(page) {
  await page.addInitScript(installVoice);
  return {
    saying: () => page.evaluate(() => speechSynthesis.utterance?.text),
    finishSentence: () => page.evaluate(endUtterance),
  };
}
