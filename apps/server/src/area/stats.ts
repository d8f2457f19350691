import { type Area, DAY_MS, FEWEST_ALARMS_FOR_STATS, type Instant, MINUTE_MS, type Moment } from '@cpr-alert/core';
import { TZDate } from '@date-fns/tz';

import { type Db, type Tables } from '@/db/schema';

const MONTHS_SHOWN = 12;
const RECENT_MS = 30 * DAY_MS;

export const NO_AREA: Area = {
  regionId: null,
  enoughData: false,
  volunteers: 0,
  alarmsLast30Days: 0,
  onSceneShare: null,
  medianArrivalMin: null,
  months: [],
};

type PastAlarm = Pick<Tables['alarms'], 'createdAt' | 'firstArrivalAt'>;

interface Month {
  readonly month: string;
  readonly start: Instant;
  readonly end: Instant;
}

/** This month and the eleven before it, oldest first, from midnight to midnight on the deployment's clock. */
function lastMonths({ date }: Moment, timeZone: string): Month[] {
  const year = Number(date.slice(0, 4));
  const oldest = Number(date.slice(5, 7)) - MONTHS_SHOWN;
  const starts = Array.from({ length: MONTHS_SHOWN + 1 }, (_, index) =>
    new TZDate(year, oldest + index, 1, timeZone).getTime()
  );
  return starts.slice(0, -1).map((start, index) => ({
    month: new Date(Date.UTC(year, oldest + index)).toISOString().slice(0, 7),
    start,
    end: starts[index + 1] ?? Infinity,
  }));
}

function arrivalTimes(alarms: readonly PastAlarm[]): number[] {
  return alarms.flatMap(({ createdAt, firstArrivalAt }) => (firstArrivalAt === null ? [] : firstArrivalAt - createdAt));
}

/** To a tenth of a minute. */
function medianMinutes(durationsMs: readonly number[]): number | null {
  const sorted = Float64Array.from(durationsMs).sort();
  const middle = (sorted.length - 1) / 2;
  const [low, high] = [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];
  return low === undefined || high === undefined ? null : Math.round(((low + high) / 2 / MINUTE_MS) * 10) / 10;
}

/** How many had registered by the end of each month. Each range is counted once, so the index is walked once. */
async function volunteersByMonth(db: Db, region: string, months: readonly Month[]): Promise<number[]> {
  const joined = await db
    .selectNoFrom(
      months.map(({ month, start, end }, index) =>
        db
          .selectFrom('volunteers')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .where('region', '=', region)
          .where('registeredAt', '>=', index === 0 ? 0 : start)
          .where('registeredAt', '<', end)
          .as(month)
      )
    )
    .executeTakeFirstOrThrow();
  let total = 0;
  return months.map(({ month }) => (total += joined[month] ?? 0));
}

export async function areaStats(db: Db, regionId: string, moment: Moment, timeZone: string): Promise<Area> {
  const months = lastMonths(moment, timeZone);
  const volunteers = await volunteersByMonth(db, regionId, months);
  const alarms = await db
    .selectFrom('alarms')
    .select(['createdAt', 'firstArrivalAt'])
    .where('region', '=', regionId)
    .where('createdAt', '>=', months[0]?.start ?? 0)
    .where('createdAt', '<=', moment.now)
    .execute();

  const counts = {
    regionId,
    volunteers: volunteers.at(-1) ?? 0,
    alarmsLast30Days: alarms.filter(({ createdAt }) => moment.now - createdAt < RECENT_MS).length,
  };
  if (alarms.length < FEWEST_ALARMS_FOR_STATS) return { ...NO_AREA, ...counts };

  const arrivals = arrivalTimes(alarms);
  return {
    ...counts,
    enoughData: true,
    onSceneShare: arrivals.length / alarms.length,
    medianArrivalMin: medianMinutes(arrivals),
    months: months.map(({ month, start, end }, index) => {
      const monthsAlarms = alarms.filter(({ createdAt }) => createdAt >= start && createdAt < end);
      const monthsArrivals = arrivalTimes(monthsAlarms);
      return {
        regionId,
        month,
        volunteers: volunteers[index] ?? 0,
        alarms: monthsAlarms.length,
        alarmsWithVolunteerOnScene: monthsArrivals.length,
        medianArrivalMin: medianMinutes(monthsArrivals),
      };
    }),
  };
}
