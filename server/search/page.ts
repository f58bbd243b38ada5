import { type Filters, matchesFilters } from '../../domain/filter';
import { getSheetDistanceKm, sortSheets } from '../../domain/order';
import type { CityCentre } from '../../domain/sheetList';
import { getOrCreate } from '../collections';
import type { Hit } from './scoring';

const MAX_LOOK_ALIKES = 3;
/** Each further look-alike scores this share of the previous one, so other sheets come between. */
const LOOK_ALIKE_DECAY = 0.5;
/** In the competition for the page, a sheet that fails a filter counts for this share. */
const UNFIT_FACTOR = 0.5;
/** Longer than any distance on Earth. */
const UNKNOWN_DISTANCE_KM = 50_000;

export interface PageOptions {
  filters: Filters;
  origin: CityCentre | undefined;
  limit: number;
}

/** The `count` hits of highest priority, highest first, without sorting all of them. */
function selectTop(hits: Hit[], count: number, getPriority: (hit: Hit) => number): Hit[] {
  const top: { hit: Hit; priority: number }[] = [];
  for (const hit of hits) {
    const priority = getPriority(hit);
    if (top.length === count && priority <= top[count - 1].priority) continue;
    top.splice(top.findLastIndex(entry => entry.priority >= priority) + 1, 0, { hit, priority });
    if (top.length > count) top.pop();
  }
  return top.map(entry => entry.hit);
}

function findBestHit(hits: Hit[]): Hit | undefined {
  return selectTop(hits, 1, hit => hit.score)[0];
}

function isFitting(hit: Hit, { filters }: PageOptions): boolean {
  return matchesFilters(hit.sheet.record.summary, filters);
}

/** Fitting sheets first, then the nearest. */
function selectNearest(hits: Hit[], count: number, options: PageOptions): Hit[] {
  const getProximity = ({ sheet }: Hit): number =>
    -(getSheetDistanceKm(sheet.record.summary, options.origin) ?? UNKNOWN_DISTANCE_KM);
  const fitting = hits.filter(hit => isFitting(hit, options));
  const nearest = selectTop(fitting, count, getProximity);
  if (nearest.length === count) return nearest;
  const others = hits.filter(hit => !nearest.includes(hit));
  return nearest.concat(selectTop(others, count - nearest.length, getProximity));
}

function collapseLookAlikes(group: Hit[], options: PageOptions): Hit[] {
  const best = findBestHit(group);
  if (!best || group.length === 1) return group;
  // When the query names a town or an organiser, only its sheets match all of these keywords.
  const peers = group.filter(hit => (hit.keywordMask & best.keywordMask) === best.keywordMask);
  const kept = selectNearest(peers, MAX_LOOK_ALIKES, options).map((hit, rank) => ({
    ...hit,
    score: best.score * LOOK_ALIKE_DECAY ** rank,
  }));
  if (peers.length === group.length || isFitting(kept[0], options)) return kept;
  // The name can be a coincidence ("mairie"), so the user's own nearest place stays too.
  const fitting = group.filter(hit => isFitting(hit, options));
  return kept.concat(selectNearest(fitting, 1, options));
}

/** Chooses the hits to show and orders them: fitting sheets first, then by score. */
export function selectPage(hits: Hit[], options: PageOptions): Hit[] {
  const national: Hit[] = [];
  const localGroups = new Map<string, Hit[]>();
  for (const hit of hits) {
    const { lookAlikeKey } = hit.sheet;
    if (lookAlikeKey === undefined) national.push(hit);
    else getOrCreate(localGroups, lookAlikeKey, () => []).push(hit);
  }
  const candidates = national.concat(
    [...localGroups.values()].flatMap(group => collapseLookAlikes(group, options)),
  );

  const top = selectTop(candidates, options.limit, hit =>
    isFitting(hit, options) ? hit.score : hit.score * UNFIT_FACTOR,
  );
  // Whatever else matches, the page has room for the best match and for the best national sheet.
  const reserved = [findBestHit(candidates), top[0], findBestHit(national)];
  const page = [...new Set([...reserved, ...top])]
    .filter(hit => hit !== undefined)
    .slice(0, options.limit)
    .map(hit => ({ ...hit.sheet.record.summary, hit, fitRank: isFitting(hit, options) ? 0 : 1 }));

  return sortSheets(page, options.origin)
    .sort((a, b) => a.fitRank - b.fitRank || b.hit.score - a.hit.score)
    .map(entry => entry.hit);
}
