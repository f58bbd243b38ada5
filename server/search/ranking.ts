import { getDepartmentCode } from '../../domain/cityCodes';
import { type Filters, matchesFilters } from '../../domain/filter';
import { getSheetDistanceKm, sortSheets } from '../../domain/order';
import type { CityCentre } from '../../domain/sheetList';
import type { IndexedSheet } from './indexedSheets';
import type { LookAlikeGroup } from './lookAlikes';
import type { Relevance } from './scoring';
import type { SearchIndex } from './searchIndex';
import { TopList } from './topList';

const MAX_LOOK_ALIKES = 3;
/** Each further look-alike scores this share of the previous one, so other sheets come between. */
const LOOK_ALIKE_DECAY = 0.5;
/** In the competition for the page, a sheet that fails a filter counts for this share. */
const UNFIT_FACTOR = 0.5;
/** With no city set, a local sheet is probably far from the user, and counts for this share. */
const UNKNOWN_CITY_FACTOR = 0.75;
/** Longer than any distance on Earth. */
const UNKNOWN_DISTANCE_KM = 50_000;
const UNFIT_PENALTY_KM = 2 * UNKNOWN_DISTANCE_KM;

interface RankingRequest extends Relevance {
  index: SearchIndex;
  filters: Filters;
  origin: CityCentre | undefined;
  limit: number;
}

interface Hit {
  /** In `SearchIndex.sheets`. */
  position: number;
  score: number;
}

function isFitting({ index, filters }: RankingRequest, position: number): boolean {
  return matchesFilters(index.sheets[position].record.summary, filters);
}

function computeWeightedScore({ index, filters }: RankingRequest, hit: Hit): number {
  const { scope } = index.sheets[hit.position].record.summary;
  return scope === 'national' || filters.city ? hit.score : hit.score * UNKNOWN_CITY_FACTOR;
}

function findBestHit({ scores }: RankingRequest, positions: number[]): Hit | undefined {
  let best: Hit | undefined;
  for (const position of positions) {
    if (scores[position] > (best?.score ?? 0)) best = { position, score: scores[position] };
  }
  return best;
}

/** Fitting sheets first, then the nearest. */
function selectNearest(request: RankingRequest, positions: number[]): number[] {
  const { index, origin } = request;
  const nearest = new TopList<number>(MAX_LOOK_ALIKES);
  for (const position of positions) {
    const { summary } = index.sheets[position].record;
    const distanceKm = origin ? (getSheetDistanceKm(summary, origin) ?? UNKNOWN_DISTANCE_KM) : 0;
    const penaltyKm = isFitting(request, position) ? 0 : UNFIT_PENALTY_KM;
    nearest.offerItem(position, -distanceKm - penaltyKm);
    if (nearest.threshold === 0) break;
  }
  return nearest.items;
}

/** When the query names a town or an organiser, only its sheets match all the keywords of `best`. */
function selectPeers({ keywordMasks }: RankingRequest, positions: number[], best: Hit): number[] {
  const bestMask = keywordMasks[best.position];
  return positions.filter(position => (keywordMasks[position] & bestMask) === bestMask);
}

function collapseLookAlikes(request: RankingRequest, group: LookAlikeGroup): Hit[] {
  const { scores, filters } = request;
  const best = findBestHit(request, group.positions);
  if (!best) return [];

  // Only the sheets of the user's department can fit, so the others serve to fill up only.
  const departmentCode = filters.city && getDepartmentCode(filters.city);
  const nearby = group.positionsByDepartment.get(departmentCode ?? '') ?? [];
  const nearbyPeers = selectPeers(request, nearby, best);
  const peers =
    nearbyPeers.length >= MAX_LOOK_ALIKES
      ? nearbyPeers
      : selectPeers(request, group.positions, best);
  const hits = selectNearest(request, peers).map((position, rank) => ({
    position,
    score: best.score * LOOK_ALIKE_DECAY ** rank,
  }));
  if (isFitting(request, hits[0].position)) return hits;

  // The name can be a coincidence ("mairie"), so the user's own nearest place stays too.
  const fitting = nearby.filter(position => scores[position] > 0 && isFitting(request, position));
  const [position] = selectNearest(request, fitting);
  return position === undefined ? hits : [...hits, { position, score: scores[position] }];
}

/** Whatever else matches, there is room for the best match and for the best national sheet. */
function selectHits(request: RankingRequest): Hit[] {
  const { index, scores, limit } = request;
  const best = new TopList<Hit>(1);
  const top = new TopList<Hit>(limit);
  const seenGroups = new Set<LookAlikeGroup>();
  for (let position = 0; position < scores.length; position++) {
    const score = scores[position];
    if (score === 0 || score <= top.threshold) continue;
    const group = index.lookAlikeGroups[position];
    if (group && seenGroups.has(group)) continue;
    if (group) seenGroups.add(group);
    for (const hit of group ? collapseLookAlikes(request, group) : [{ position, score }]) {
      best.offerItem(hit, hit.score);
      const fitFactor = isFitting(request, hit.position) ? 1 : UNFIT_FACTOR;
      top.offerItem(hit, computeWeightedScore(request, hit) * fitFactor);
    }
  }

  const bestNational = findBestHit(request, index.nationalPositions);
  const hits = [best.items[0], top.items[0], bestNational, ...top.items].filter(
    hit => hit !== undefined,
  );
  return [...new Map(hits.map(hit => [hit.position, hit])).values()].slice(0, limit);
}

/** Chooses the sheets to show and orders them: fitting ones first, then by score, then as lists do. */
export function rankSheets(request: RankingRequest): IndexedSheet[] {
  const entries = selectHits(request).map(hit => {
    const sheet = request.index.sheets[hit.position];
    const { id, scope, updatedAt, lat, lng } = sheet.record.summary;
    const score = computeWeightedScore(request, hit);
    const fitRank = isFitting(request, hit.position) ? 0 : 1;
    return { id, scope, updatedAt, lat, lng, sheet, score, fitRank };
  });
  return sortSheets(entries, request.origin)
    .sort((a, b) => a.fitRank - b.fitRank || b.score - a.score)
    .map(entry => entry.sheet);
}
