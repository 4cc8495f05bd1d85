import { v4 as idFrom } from 'uuid';
import { bookFromLists, emptyBook } from '../../src/domain/book/book';
import { getDatesInRange, dayOf, plusDays, plusMonths, weekdayOf } from '../../src/domain/dates';
import { countTo, sumOf } from '../../src/domain/lists';
import { timeAt, toMoment } from '../../src/domain/times';

// The earlier in each list, the more often it is drawn.
const PLACES = `新宿駅 東京駅 六本木 銀座 渋谷駅 品川駅 赤坂 新橋 恵比寿 池袋駅 羽田空港 歌舞伎町
  西麻布 上野駅 大手町 虎ノ門 五反田 中目黒 神楽坂 浅草 日本橋 三軒茶屋 豊洲 錦糸町 麻布十番 中野
  表参道 秋葉原 下北沢 吉祥寺 二子玉川 お台場 自由が丘 北千住 東京ドーム 高円寺`.split(/\s+/);
const SOURCES = ['hail', 'app', 'stand', 'dispatch', 'app', 'reservation', 'other'];
const SHIFT_NOTES = [
  '雨で無線が多い',
  '終電後にロング',
  '首都高で工事渋滞',
  'ライブ帰りのお客様が多い',
  '街が静か',
];
const TRIP_NOTES = ['高速利用', 'チケット払い', 'トランク使用', '忘れ物あり'];
const WEATHER = ['晴れ', 'くもり', '雨'];
const WEEKDAY_DEMAND = [0.85, 0.9, 0.95, 1, 1.05, 1.3, 1.1];
const TRIPS_A_SHIFT = 20;
const SHIFT_MINUTES = 11 * 60;

/** Park and Miller's minimal standard generator. */
function seededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

// 24 days in every month.
const isWorkday = (date) => dayOf(date) <= 28 && dayOf(date) % 7 !== 4;

function sampleNight(date, random) {
  const pick = (items) => items[Math.floor(random() ** 1.8 * items.length)];
  const sometimes = (chance, items) => (random() < chance ? pick(items) : '');
  const newId = () => idFrom({ random: Uint8Array.from(countTo(16), () => random() * 256) });

  const id = newId();
  const start = 16 * 60 + 30 * Math.floor(random() * 4);
  const trips = countTo(TRIPS_A_SHIFT).map((index) => {
    const minute =
      start + Math.floor(((index + 0.1 + random() * 0.6) * SHIFT_MINUTES) / TRIPS_A_SHIFT);
    const pickupPlace = pick(PLACES);
    const reach = (pickupPlace === '羽田空港' ? 45 : 3) - 15 * Math.log(random());
    const demand = WEEKDAY_DEMAND[weekdayOf(date)] * (minute >= 22 * 60 ? 1.35 : 0.85);
    return {
      id: newId(),
      shiftId: id,
      pickupTime: timeAt(minute),
      pickupPlace,
      dropoffPlace: pick(PLACES.filter((place) => place !== pickupPlace)),
      fareSource: pick(SOURCES),
      fare: 500 + 100 * Math.round(reach * demand),
      passengers: pick([1, 2, 3, 4]),
      note: sometimes(0.06, TRIP_NOTES),
    };
  });

  const loggedAt = toMoment(date, timeAt(start)).toISOString();
  const shift = {
    id,
    date,
    startTime: timeAt(start),
    endTime: timeAt(start + SHIFT_MINUTES),
    revenue: sumOf(trips, 'fare'),
    dispatchCount: trips.filter((trip) => trip.fareSource === 'dispatch').length,
    notes: sometimes(0.3, SHIFT_NOTES),
    details: random() < 0.3 ? [{ key: '天気', value: pick(WEATHER) }] : [],
    createdAt: loggedAt,
    updatedAt: loggedAt,
  };
  return { shift, trips };
}

/** Made-up Tokyo night shifts for `years` up to `today`, with plans two months ahead. */
export function sampleBook({ years, seed, today, language }) {
  const random = seededRandom(seed);
  const start = plusDays(plusMonths(today, -Math.round(12 * years)), 1);
  const dates = getDatesInRange({ start, end: plusMonths(today, 2) });
  const nights = dates
    .filter((date) => date <= today && isWorkday(date))
    .map((date) => sampleNight(date, random));

  const { scale, settings } = emptyBook({ language, currency: 'JPY' });
  return bookFromLists({
    scale,
    settings: {
      ...settings,
      periodStartDay: 16,
      goalPerPeriod: 1_250_000,
      commissionRate: 60,
      safetyAcknowledged: true,
      lastBackupAt: toMoment(plusDays(today, -3), '05:00').toISOString(),
    },
    dayPlans: dates.map((date) => ({ date, kind: isWorkday(date) ? 'work' : 'off' })),
    savedSearches: [],
    shifts: nights.map((night) => night.shift),
    trips: nights.flatMap((night) => night.trips),
    expenses: [],
  });
}
