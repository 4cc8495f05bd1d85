import escapeHtml from 'escape-html';
import { earningsIn, efficiencyIn, showsEarnings } from '../../domain/earnings';
import { divideRounded } from '../../domain/money';
import { earningsInWords, efficiencyInWords, partsInWords } from '../../i18n/phrases';
import { joinFacts } from '../../i18n/wording';
import { htmlTables } from './htmlTables';
import { printStyle } from './printStyle';
import { recordSections } from './recordSections';

const tag = (name, text) => `<${name}>${escapeHtml(text)}</${name}>`;

function summary(book, range, wording) {
  const { t, format } = wording;
  const earnings = earningsIn(book, range);
  const [revenue, ...income] = earningsInWords(wording, earnings);
  const ratios = Object.entries(efficiencyIn(book, range)).filter(([, value]) => value !== null);
  const figures = [
    revenue,
    { label: t('figure.shiftCount'), value: format.number(earnings.shiftCount) },
    {
      label: t('figure.average'),
      value: format.money(divideRounded(earnings.revenue, earnings.shiftCount)),
    },
    ...income,
    ...(showsEarnings(book.settings)
      ? [{ label: t('figure.takeHome'), value: format.money(earnings.takeHome) }]
      : []),
    ...efficiencyInWords(wording, Object.fromEntries(ratios), book.settings.distanceUnit),
  ];
  const items = figures.map(
    ({ label, value }) => `<div>${tag('dt', label)}${tag('dd', value)}</div>`,
  );
  return `${tag('h2', t('export.summary'))}<dl>${items.join('')}</dl>`;
}

/** The printed record of a range. `missing` names damaged parts that it may lack. */
export function workRecordHtml({ book, range, withTrips, missing, page }, wording) {
  const { t, format, language } = wording;
  const title = t('export.documentTitle');
  const dates = format.range(range, 'dayInYear');
  const warning = t('export.lacks', { parts: partsInWords(wording, missing) });
  const sections = recordSections({ book, range, withTrips }, wording).map(
    (section) => tag('h2', section.title) + htmlTables(section, wording),
  );

  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8">${tag('title', joinFacts(title, dates))}<style>${printStyle(page)}</style></head>
<body>
<header>${tag('h1', title)}${tag('p', dates)}</header>
${missing.length ? `<p class="warning">${escapeHtml(warning)}</p>` : ''}
${summary(book, range, wording)}
${tag('aside', t('export.footer'))}
${sections.join('\n')}
</body>
</html>`;
}
