import axe from 'axe-core';
import { createWording } from '../../../src/i18n/wording';
import { aBook } from '../../support/records';
import { expect, test } from '../support/fixtures';
import { fullBook } from './fullBook';
import { enlargeText, findMisfits } from './misfits';
import { TOUR } from './tour';

async function seriousViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

function tourTests({ amount, ...settings }, check) {
  const phone = { languageTags: [], firstWeekday: null, uses24HourClock: null };
  const { t, format } = createWording({ ...settings, scale: 0, phone });
  const blankBook = aBook({ settings: { ...settings, safetyAcknowledged: false } });

  for (const [leg, walk] of Object.entries(TOUR)) {
    test(leg, async ({ driver, page }) => {
      test.slow();
      const launch = (book = fullBook({ amount, ...settings })) => driver.launch({ book });
      async function stop(name, landmark) {
        await landmark?.waitFor();
        await expect(driver.text(t('common.loading'))).toHaveCount(0);
        await check(page, name);
      }
      await walk({ driver, page, launch, blankBook, t, format, stop });
    });
  }
}

// Without animation, each stop is checked as it finally stands.
test.use({ actionTimeout: 20_000, contextOptions: { reducedMotion: 'reduce' } });

for (const theme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in the ${theme} theme`, () => {
    test.beforeEach(({ page }) => page.addInitScript(axe.source));
    tourTests({ language: 'en', currency: 'JPY', amount: 60_000, theme }, async (page, name) => {
      expect.soft(await seriousViolations(page), name).toEqual([]);
    });
  });
}

test.describe('German with the largest amounts fits 320 wide, also with text at 150%', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });
  tourTests({ language: 'de', currency: 'EUR', amount: 1_000_000_000 }, async (page, name) => {
    expect.soft(await page.evaluate(findMisfits), name).toEqual([]);
    const putBack = await page.evaluateHandle(enlargeText, 1.5);
    expect.soft(await page.evaluate(findMisfits), `${name}, enlarged`).toEqual([]);
    await putBack.evaluate((run) => run());
  });
});
