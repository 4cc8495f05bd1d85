import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  DAY_MARKS,
  DISTANCE_UNITS,
  EXPENSE_CATEGORIES,
  FARE_SOURCES,
  THEME_CHOICES,
  TIER_MODES,
  TRACKABLES,
} from '../../../src/constants/choices';
import { CURRENCY_CODES } from '../../../src/constants/currencies';
import { PAY_TEMPLATES, PER_SHIFT_KINDS } from '../../../src/domain/entry/payForm';
import { ROTA_SPANS } from '../../../src/domain/rota';
import { stringsOf, withoutPluralForm } from './support';

const SRC = path.join(__dirname, '../../../src');
const isStringTable = (text) => text.includes('const strings = {');

const source = readdirSync(SRC, { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(path.join(SRC, file), 'utf8'))
  .filter((text) => !isStringTable(text))
  .join('\n');

const captured = (pattern) => [...new Set([...source.matchAll(pattern)].map(([, text]) => text))];

const keys = [...new Set(Object.keys(stringsOf('en')).map(withoutPluralForm))];
const groups = new Set(keys.map((key) => key.split('.')[0]));
const isInAGroup = (key) => groups.has(key.split('.')[0]);
const absent = (wanted) => wanted.filter((key) => !keys.includes(key));

const optionGroups = captured(/optionsOf\(\s*t,\s*'([\w.]+)'/g);
const writtenOut = [
  ...captured(/\bt\(\s*'([^']+)'/g),
  ...captured(/['"](\w+(?:\.\w+)+)['"]/g).filter(isInAGroup),
].filter((key) => !optionGroups.includes(key));

// Keys put together at run time, such as `track.${name}Hint`, as patterns that capture the name.
const templates = [
  ...captured(/`(\w+\.[\w.]*\$\{[^`]*)`/g),
  ...optionGroups.map((group) => `${group}.\${}`),
]
  .filter(isInAGroup)
  .map((text) => new RegExp(`^${text.replace(/\$\{.*\}/, '(\\w*)').replaceAll('.', '\\.')}$`));

test('every key that the source writes out exists', () => {
  expect(writtenOut).toContain('common.save');
  expect(absent(writtenOut)).toEqual([]);
});

test.each([
  ['fareSource', FARE_SOURCES],
  ['category', EXPENSE_CATEGORIES],
  ['mark', [...DAY_MARKS, 'running']],
  ['theme', THEME_CHOICES],
  ['unit', DISTANCE_UNITS],
  ['unitName', DISTANCE_UNITS],
  ['currency', CURRENCY_CODES],
  ['track', TRACKABLES.flatMap((name) => [name, `${name}Hint`])],
  ['pay.modes', TIER_MODES],
  ['pay.templates', Object.keys(PAY_TEMPLATES)],
  ['pay.templateHints', Object.keys(PAY_TEMPLATES)],
  ['pay.perShiftKinds', PER_SHIFT_KINDS],
  ['rota.spans', ROTA_SPANS],
])('%s has a string for each choice, and no others', (group, names) => {
  const inGroup = keys.filter((key) => key.startsWith(`${group}.`));
  expect(new Set(inGroup)).toEqual(new Set(names.map((name) => `${group}.${name}`)));
});

test.each([
  ['refusal', /new Refusal\(\s*'(\w+)'/g],
  ['fieldError', /\{ error: '(\w+)'/g],
])('every %s that the source raises has a sentence', (group, pattern) => {
  const raised = captured(pattern).map((name) => `${group}.${name}`);
  expect(raised).not.toEqual([]);
  expect(absent(raised)).toEqual([]);
});

test('every key is written out, or fits a template whose name the source has', () => {
  const words = new Set(captured(/(\w+)/g));
  // speech.tripFromTo is put together from two names.
  const isNamed = (name) =>
    words.has(name) ||
    (/^([A-Z]|$)/.test(name) &&
      (name.match(/[A-Z][a-z]*/g) ?? []).every((part) => words.has(part)));
  const fitsTemplate = (key) =>
    templates.some((template) => template.test(key) && isNamed(key.match(template)[1]));

  expect(keys.filter((key) => !writtenOut.includes(key) && !fitsTemplate(key))).toEqual([]);
});
