import type { AppEntry, AppIndex } from '@/types/app'
import { DAY_MS, toIsoTime } from '@/utils/time'
import { normalizeSearchText } from './searchText'

export const APP_FILTERS = ['all', 'granted', 'trusted', 'recent'] as const
export type AppFilter = (typeof APP_FILTERS)[number]

export const RECENT_DAY_COUNT = 7

export interface IndexedApp {
  app: AppEntry
  /** The normalized label. */
  searchText: string
}

interface AppCriteria {
  filter: AppFilter
  query: string
  nowMs: number
}

function compareStrings(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

/** Compares normalized labels, because each `localeCompare` call on Hermes crosses into Java. */
function compareForDisplay(left: IndexedApp, right: IndexedApp): number {
  return (
    Number(right.app.isNew) - Number(left.app.isNew) ||
    Number(right.app.micGranted) - Number(left.app.micGranted) ||
    compareStrings(left.searchText, right.searchText) ||
    compareStrings(left.app.packageName, right.app.packageName)
  )
}

/** Normalizes and sorts once per `apps`: new apps first, then granted ones, then by label. */
export function indexApps(apps: AppIndex): IndexedApp[] {
  return [...apps.values()]
    .map((app) => ({ app, searchText: normalizeSearchText(app.label) }))
    .sort(compareForDisplay)
}

function applyFilter(
  apps: AppEntry[],
  filter: AppFilter,
  nowMs: number
): AppEntry[] {
  switch (filter) {
    case 'all':
      return apps
    case 'granted':
      return apps.filter((app) => app.micGranted)
    case 'trusted':
      return apps.filter((app) => app.trusted)
    case 'recent': {
      const cutoff = toIsoTime(nowMs - RECENT_DAY_COUNT * DAY_MS)
      return apps
        .filter((app) => app.lastSeenAt !== null && app.lastSeenAt >= cutoff)
        .sort((left, right) =>
          compareStrings(right.lastSeenAt ?? '', left.lastSeenAt ?? '')
        )
    }
  }
}

/** Keeps the order of `indexedApps`, except that `recent` lists the latest use first. */
export function filterApps(
  indexedApps: readonly IndexedApp[],
  { filter, query, nowMs }: AppCriteria
): AppEntry[] {
  const normalizedQuery = normalizeSearchText(query)
  const matchingApps = indexedApps
    .filter(({ searchText }) => searchText.includes(normalizedQuery))
    .map(({ app }) => app)
  return applyFilter(matchingApps, filter, nowMs)
}
