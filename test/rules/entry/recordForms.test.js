import { TRACKABLES } from '../../../src/constants/choices';
import { expenseAsTyped, expenseForm } from '../../../src/domain/entry/expenseForm';
import { filtersAsTyped, filtersForm, savedSearchForm } from '../../../src/domain/entry/searchForm';
import { shiftAsTyped, shiftForm } from '../../../src/domain/entry/shiftForm';
import { tripAsTyped, tripForm } from '../../../src/domain/entry/tripForm';
import { NO_CRITERIA } from '../../../src/domain/search/matching';
import { entered, rulesIn, wordingIn } from '../support/typing';

const rules = rulesIn('JPY');
const { write } = wordingIn({ currency: 'JPY' });

describe('a shift', () => {
  const typed = shiftAsTyped({ date: '2027-03-20', revenue: 40_000 }, write);
  const saved = (fields, options) =>
    entered(shiftForm(rules, { tracked: [], ...options }), { ...typed, ...fields });

  test('needs only its revenue, and leaves out what is not tracked', () => {
    expect(saved({ tips: 'junk' })).toStrictEqual({
      date: '2027-03-20',
      startTime: null,
      endTime: null,
      revenue: 40_000,
      dispatchCount: 0,
      notes: '',
      details: [],
    });
  });

  test.each([
    ['revenue', '', 'required'],
    ['revenue', '−5', 'negative'],
    ['dispatchCount', '201', 'tooLarge'],
    ['dispatchCount', '1.5', 'noDecimals'],
    ['date', '2028-03-21', 'tooFarAhead'],
    ['startTime', '9:75', 'notTime'],
  ])('refuses %s %j as %s', (field, text, error) =>
    expect(saved({ [field]: text })).toEqual({ errors: { [field]: error } }),
  );

  test('takes the last allowed date and count, and a revenue of 0', () => {
    expect(saved({ date: '2028-03-20', dispatchCount: '200', revenue: '0' })).toMatchObject({
      date: '2028-03-20',
      dispatchCount: 200,
      revenue: 0,
    });
  });

  test.each(['a', '𠮷'])('counts text in code points and never cuts it: %s', (letter) => {
    const textsOf = (extra) => ({
      notes: letter.repeat(2000 + extra),
      details: [{ key: letter.repeat(200 + extra), value: letter.repeat(2000 + extra) }],
    });
    expect(saved(textsOf(0))).toMatchObject(textsOf(0));
    expect(saved(textsOf(1)).errors).toEqual({
      notes: 'tooLong',
      'details.0.key': 'tooLong',
      'details.0.value': 'tooLong',
    });
  });

  test('drops only the empty detail rows', () => {
    const halves = [
      { key: 'Car', value: '' },
      { key: '', value: 'rain' },
    ];
    expect(saved({ details: [{ key: ' ', value: '\n' }, ...halves] }).details).toEqual(halves);
  });

  test('that was forgotten needs its end time', () => {
    expect(saved({}, { needsEndTime: true }).errors).toEqual({ endTime: 'required' });
  });

  test('shows errors across fields together with the others', () => {
    const fields = {
      revenue: '',
      startTime: '23:00',
      endTime: '1:00',
      breakMinutes: '121',
      distance: '100',
      occupiedDistance: '100.1',
    };
    expect(saved(fields, { tracked: TRACKABLES }).errors).toEqual({
      revenue: 'required',
      breakMinutes: 'breakTooLong',
      occupiedDistance: 'occupiedTooFar',
    });
  });

  test('opened and saved is unchanged', () => {
    const shift = {
      date: '2027-03-19',
      startTime: '12:00',
      endTime: '00:15',
      revenue: 0,
      dispatchCount: 3,
      notes: ' two\nlines ',
      details: [{ key: 'Car', value: '512' }],
      tips: 0,
      breakMinutes: 90,
      tripCount: null,
      distance: 212.35,
      occupiedDistance: 0.07,
    };
    expect(saved(shiftAsTyped(shift, write), { tracked: TRACKABLES })).toEqual(shift);
  });
});

describe('a trip', () => {
  const saved = (fields) => entered(tripForm(rules), { ...tripAsTyped({}, write), ...fields });

  test('needs its time and fare', () => {
    expect(saved({}).errors).toEqual({ pickupTime: 'required', fare: 'required' });
  });

  test('has optional places, without the space that a keyboard adds', () => {
    expect(saved({ pickupTime: '2340', fare: '2,400', pickupPlace: 'Central Station ' })).toEqual({
      pickupTime: '23:40',
      fare: 2400,
      pickupPlace: 'Central Station',
      dropoffPlace: '',
      fareSource: 'hail',
      passengers: null,
      note: '',
    });
  });

  test('limits its places and note', () => {
    const fields = {
      pickupTime: '9',
      fare: '0',
      dropoffPlace: 'x'.repeat(201),
      note: 'x'.repeat(2001),
    };
    expect(saved(fields).errors).toEqual({ dropoffPlace: 'tooLong', note: 'tooLong' });
  });
});

test('an expense needs its amount', () => {
  const typed = expenseAsTyped({ date: '2027-03-20' }, write);
  expect(entered(expenseForm(rules), typed).errors).toEqual({ amount: 'required' });
  expect(entered(expenseForm(rules), { ...typed, amount: '4500' })).toEqual({
    date: '2027-03-20',
    category: 'fuel',
    amount: 4500,
    note: '',
  });
});

describe('search filters', () => {
  const saved = (fields) =>
    entered(filtersForm(rules), { ...filtersAsTyped(NO_CRITERIA, write), ...fields });

  test('left blank filter nothing', () => {
    expect({ text: null, ...saved({ pickupPlace: ' ' }) }).toEqual(NO_CRITERIA);
  });

  test('refuse amounts and dates in the wrong order', () => {
    const fields = {
      amountMin: '1000',
      amountMax: '900',
      dateFrom: '2027-03-02',
      dateTo: '2027-03-01',
    };
    expect(saved(fields).errors).toEqual({ amountMax: 'minAboveMax', dateTo: 'endBeforeStart' });
  });

  test('take equal amounts, and times across midnight', () => {
    expect(
      saved({ amountMin: '0', amountMax: '0', timeFrom: '20', timeTo: '26:00' }),
    ).toMatchObject({ amountMin: 0, amountMax: 0, timeFrom: '20:00', timeTo: '02:00' });
  });

  test('are saved under a name of up to 200 characters', () => {
    expect(entered(savedSearchForm(rules), { name: 'x'.repeat(201), auto: true }).errors).toEqual({
      name: 'tooLong',
    });
  });
});
