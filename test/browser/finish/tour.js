// A walk through every screen, sheet and kind of dialog, in any language.
// `stop(name)` is called at each; `t` gives a label and `opening` a name that starts with one.

const opening = (label) => new RegExp(`^${label.replace(/[.*+?^$()|[\]\\]/g, '\\$&')}`);

async function firstLaunch({ driver, launch, blankBook, t, stop }) {
  await launch(blankBook);
  await stop('welcome', driver.find('button', t('safety.understand')));
  await driver.tap(opening(t('settings.currency')));
  await stop('currency');
  await driver.tap(t('common.close'), t('safety.understand'));
  for (const tab of ['Home', 'Search', 'Reports']) {
    await driver.goTo(t(`tab.${tab}`));
    await stop(`empty ${tab}`);
  }
}

async function logging({ driver, launch, t, format, stop }) {
  await launch();
  await stop('home', driver.text(t('home.unseen', { count: 10 })));
  await driver.tap(opening(t('figure.pay')));
  await stop('pay working');
  await driver.tap(t('common.close'));
  await driver
    .find('button', opening(format.date('2027-03-19', 'dayOfWeek')))
    .last()
    .click();
  await stop('shift editor');
  await driver.tap(opening(t('category.fuel')));
  await stop('expense editor');
  await driver.tap(opening(`${t('shift.date')},`));
  await stop('date picker');
  await driver.tap(t('common.close'), t('common.back'), t('shift.addTrip'), t('common.save'));
  await stop('trip editor', driver.text(t('fieldError.required')));
  await driver.tap(t('editor.pick', { label: t('trip.pickupTime') }));
  await stop('time picker');
  await driver.tap(t('common.close'));
  await driver.type(t('trip.fare'), '9');
  await driver.tap(t('common.back'));
  await stop('discard question');
  await driver.tap(t('common.discard'), t('common.delete'));
  await stop('delete question');
  await driver.tap(t('common.delete'));
  await stop('undo', driver.text(t('shift.deleted')));
  await driver.tap(t('common.dismiss'), t('running.start'), ...'9999999', t('running.addFare'));
  await driver.tap(...'9999999');
  await stop('running shift', driver.text(t('running.aroundNow')));
}

async function planningAndSearching({ driver, launch, t, format, stop }) {
  await launch();
  await driver.goTo(t('tab.Calendar'));
  await stop('calendar');
  await driver.tap(opening(format.date('2027-03-19', 'spoken')));
  await stop('day sheet');
  await driver.tap(t('common.close'), t('calendar.planDays'));
  await stop('plan mode');
  await driver.tap(t('common.done'), t('rota.title'));
  await stop('rota');
  await driver.choose(t('rota.patterns.custom'));
  await driver.tap(
    ...['work', 'rest', 'off'].map((mark) => t('rota.add', { mark: t(`mark.${mark}`) })),
  );
  await stop('custom rota');
  await driver.tap(t('rota.fill'), t('common.dismiss'));

  await driver.goTo(t('tab.Search'));
  await stop('search');
  await driver.tap(t('search.history'));
  await stop('search history');
  await driver.tap(opening('Nachtfahrten'));
  await stop('search results');
  await driver.tap(t('search.filters'));
  await stop('filters');
  await driver.tap(t('common.close'), t('common.save'));
  await stop('save search');
}

async function reporting({ driver, launch, t, stop }) {
  await launch();
  await driver.goTo(t('tab.Reports'));
  await stop('reports', driver.text(t('reports.bySource')));
  await driver.tap(opening(t('reports.jump')));
  await stop('period picker');
  await driver.tap(t('common.close'), t('export.title'));
  await driver.choose(t('range.custom'));
  await stop('export');
  await driver.tap(t('common.close'), t('year.title'));
  await stop('year view');
  await driver.tap(t('common.back'));

  await driver.goTo(t('tab.Settings'));
  await stop('settings');
  for (const setting of ['startDay', 'yearStart', 'language', 'goal', 'rate']) {
    await driver.tap(opening(t(`settings.${setting}`)));
    await stop(setting);
    await driver.tap(t('common.close'));
  }
  await driver.tap(opening(t('pay.title')));
  await stop('pay editor');
  await driver.type(t('pay.commissionRate'), '50');
  await driver.tap(t('common.save'));
  await stop('terms question', driver.text(t('terms.title')));
}

/** Runs in the page, and keeps the progress dialog up until its result is called. */
function holdFileReads() {
  const { promise, resolve } = Promise.withResolvers();
  File.prototype.arrayBuffer = function () {
    return promise.then(() => Blob.prototype.arrayBuffer.call(this));
  };
  return resolve;
}

/** Runs in the page. The next render that formats a number throws, without logging that error. */
function injectRenderError() {
  const injectedError = new Error('Injected Intl.NumberFormat failure');
  const logError = console.error;
  console.error = (...args) => {
    if (!args.includes(injectedError)) logError(...args);
  };
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
    get() {
      throw injectedError;
    },
  });
}

async function recovering({ driver, page, launch, t, stop }) {
  await launch();
  await driver.goTo(t('tab.Settings'));
  const download = page.waitForEvent('download');
  await driver
    .find('button', opening(t('backup.title')))
    .first()
    .click();
  await stop('backup question', driver.text(t('backup.created')));
  const chooser = page.waitForEvent('filechooser');
  await driver.tap(t('backup.notStored'), opening(t('restore.title')));
  const letFileBeRead = await page.evaluateHandle(holdFileReads);
  await (await chooser).setFiles(await (await download).path());
  await stop('progress', driver.text(t('restore.checking')));
  await letFileBeRead.evaluate((release) => release());
  await stop('restore question', driver.text(t('restore.confirmTitle')));

  await driver.tap(t('common.cancel'));
  await page.evaluate(injectRenderError);
  await driver.goTo(t('tab.Reports'));
  await stop('crash screen', driver.text(t('crash.title')));

  const damage = async (pattern) => {
    // With the app closed, so that it cannot write over the damage.
    await page.goto('/metadata.json');
    const keys = Object.keys(await driver.storage.read()).filter((key) => pattern.test(key));
    await driver.storage.write(keys.map((key) => [key, '{']));
    await page.goto('/');
  };
  await damage(/^shifts\.2027-02/);
  await stop('damaged month', driver.find('button', t('damage.goOn')));
  await damage(/^index$/);
  await stop('damaged index', driver.text(t('unopened.title')));
}

export const TOUR = { firstLaunch, logging, planningAndSearching, reporting, recovering };
