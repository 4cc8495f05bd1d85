import { aBook, aShift, aTrip, workdays } from '../support/records';
import { chooseSetting, logShift } from './support/errands';
import { expect, test } from './support/fixtures';

test('the start day shows its cutoff as it is chosen, and regroups shifts', async ({ driver }) => {
  const shifts = [aShift('2027-03-10', 30_000), aShift('2027-03-17', 40_000)];
  await driver.launch({ book: aBook({ shifts }) });
  await driver.seeFigures({ Revenue: '¥40,000' });

  await driver.goTo('Settings');
  await driver.tap('Period start day 16th to 15th · Mar 16 – Apr 15');
  await driver.choose('1');
  await driver.see('1st to month end · Mar 1 – Mar 31');
  await driver.choose('21');
  await driver.see('21st to 20th · Feb 21 – Mar 20');
  await driver.tap('Save');

  await driver.goTo('Home');
  await driver.see('Feb 21 – Mar 20', 'Cutoff today');
  await driver.seeFigures({ Revenue: '¥70,000' });
  await driver.returnAt('2027-03-21T08:00');
  await driver.see('Mar 21 – Apr 20');
  await driver.seeFigures({ Revenue: '¥0' });
  await driver.seeNo(/^No shifts yet/);
});

test('"Set in Settings" opens the setting that the figure needs', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      shifts: [aShift('2027-03-17', 500_500)],
      dayPlans: workdays('2027-03-20', '2027-03-22'),
    }),
  });
  await driver.open('Needed average, Set in Settings');
  await driver.type('Revenue goal for each period', '613,500');
  await driver.tap('Save');
  await driver.goTo('Home');
  await driver.seeFigures({ 'Needed average': '¥113,000', "Today's target": '¥56,500' });

  await driver.open('Estimated gross pay, Set in Settings');
  await driver.type('Commission rate (%)', '101');
  await driver.tap('Save');
  await driver.seeErrors('Enter 100 or less.');
  await driver.type('Commission rate (%)', '64.1');
  await driver.tap('Close', 'Keep editing', 'Save');

  await driver.open('Monthly goal');
  await driver.type('Revenue goal for each period', '0');
  await driver.tap('Save');
  await driver.goTo('Home');
  await driver.seeFigures({
    'Estimated gross pay': '¥320,821',
    'Needed average': 'Set in Settings',
  });
});

test('a currency switch keeps the visible numbers, there and back', async ({ driver }) => {
  async function switchTo(currency) {
    await driver.goTo('Settings');
    await chooseSetting(driver, 'Currency', currency);
    await driver.goTo('Home');
  }

  const shift = aShift('2027-03-17', 40_000);
  await driver.launch({
    book: aBook({
      settings: { goalPerPeriod: 400_000 },
      shifts: [shift],
      trips: [aTrip(shift, '09:00', 2400)],
    }),
  });
  await switchTo('US dollar');
  await driver.see('10% of $400,000.00');
  await driver.restart();
  await driver.open('Wed, Mar 17 $40,000.00');
  await driver.seeRows(['Hail $2,400.00 9:00 AM']);
  await driver.tap('Back');

  await switchTo('Japanese yen');
  await driver.see('10% of ¥400,000');
  await driver.seeFigures({ Revenue: '¥40,000' });

  await switchTo('US dollar');
  await logShift(driver, { Revenue: '12.50' });
  await switchTo('Japanese yen');
  await driver.seeFigures({ Revenue: '¥40,012.50' });
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('the app starts in Japanese and yen, and can change to English', async ({ driver }) => {
    await driver.launch();
    await driver.see('安全のためのお願い', '日本語', /JPY/);
    await driver.tap('確認しました', '乗務を記録');
    await driver.fillIn({ 出庫: '１７３０', 営収: '６４，０００' });
    await driver.tap('保存');
    await driver.see('3月度 3月1日〜3月31日', '6.4万', '17:30〜');
    await driver.seeFigures({ 営収: '￥64,000' });

    await driver.goTo('設定');
    await chooseSetting(driver, '言語', 'English');
    await driver.see('Period start day');
    await driver.restart();
    await driver.seeRows(['Sat, Mar 20 ¥64,000 17:30 –'], 'Recent shifts');
  });
});

test('the theme follows the phone until one is chosen', async ({ driver, page }) => {
  const TEXT_COLOR = { light: 'rgb(26, 26, 26)', dark: 'rgb(232, 232, 232)' };
  const seeTheme = (theme) =>
    expect(driver.find('heading').first()).toHaveCSS('color', TEXT_COLOR[theme]);

  await driver.launch({ book: aBook() });
  await seeTheme('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await seeTheme('dark');

  await driver.goTo('Settings');
  await chooseSetting(driver, 'Theme', 'Light');
  await seeTheme('light');
  await driver.restart();
  await seeTheme('light');
});
