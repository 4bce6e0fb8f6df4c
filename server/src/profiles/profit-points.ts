import { groupBy } from '../common/group-by.js';
import type { PlayerResult } from './player-results.js';
import type { ProfitPoint } from './profile.schemas.js';

/** About one point per pixel of a phone's graph. */
export const MAX_POINT_COUNT = 300;
const MAX_BUCKET_COUNT = (MAX_POINT_COUNT - 2) / 2;

/**
 * Keeps the first and last point, and the lowest and highest total of each bucket of sessions.
 * Buckets only ever double in size, so a point that was dropped is never needed again.
 */
function downsamplePoints(
  points: ProfitPoint[],
  sessionCount: number,
): ProfitPoint[] {
  const bucketSize = 2 ** Math.ceil(Math.log2(sessionCount / MAX_BUCKET_COUNT));
  const buckets = groupBy(points, point =>
    Math.ceil(point.sessionNumber / bucketSize),
  );

  const keptPoints = new Set([points.at(0), points.at(-1)]);
  for (const bucket of buckets.values()) {
    bucket.sort((first, second) => first.totalNet - second.totalNet);
    keptPoints.add(bucket.at(0)).add(bucket.at(-1));
  }
  return points.filter(point => keptPoints.has(point));
}

/** Continues the running total of `earlierPoints` with `results`, in at most `MAX_POINT_COUNT` points. */
export function addProfitPoints(
  earlierPoints: ProfitPoint[],
  results: PlayerResult[],
): ProfitPoint[] {
  const points = [...earlierPoints];
  let sessionNumber = points.at(-1)?.sessionNumber ?? 0;
  let totalNet = points.at(-1)?.totalNet ?? 0;
  for (const { date, net } of results) {
    sessionNumber += 1;
    totalNet += net;
    points.push({ sessionNumber, date, net, totalNet });
  }
  return sessionNumber > MAX_POINT_COUNT
    ? downsamplePoints(points, sessionNumber)
    : points;
}
