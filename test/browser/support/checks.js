import { expect } from '@playwright/test';
import { day, startingWith } from './names';

// Icons are characters from the font's private-use area.
const withoutIcons = (text) => text.replace(/[\p{Private_Use}\s]+/gu, ' ').trim();

/** What the driver should see. Each check waits for the screen to get there. */
export function createChecks({ find, text }) {
  const seeEach = (targets, lines) =>
    expect.poll(async () => (await targets.allInnerTexts()).map(withoutIcons)).toEqual(lines);

  return {
    async see(...texts) {
      for (const words of texts) await expect(text(words).first()).toBeVisible();
    },

    async seeNo(...texts) {
      for (const words of texts) await expect(text(words)).toHaveCount(0);
    },

    /** Tiles and lines of a sum, as { label: value }. */
    async seeFigures(figures) {
      for (const [label, value] of Object.entries(figures)) {
        const name = startingWith(`${label}, ${value}`);
        await expect(find('group', name).or(find('button', name)).first()).toBeVisible();
      }
    },

    async seeFields(fields) {
      for (const [name, value] of Object.entries(fields)) {
        await expect(find('textbox', name)).toHaveValue(value);
      }
    },

    /** What each day's cell says after its date, as { 'March 22': 'Workday' }. */
    async seeDays(days) {
      for (const [date, holds] of Object.entries(days)) {
        const afterDate = async () =>
          (await find('button', day(date)).getAttribute('aria-label')).split(', ').slice(3);
        await expect.poll(async () => (await afterDate()).join(', '), date).toBe(holds);
      }
    },

    /** All the rows with an amount, in order: in one card, or on the whole screen. */
    seeRows(lines, card) {
      const buttons = card ? find('group', card).getByRole('button') : find('button');
      return seeEach(buttons.filter({ hasText: /[¥$]\d/ }), lines);
    },

    seeErrors: (...messages) => seeEach(find('alert'), messages),
  };
}
