import type { AppEntry, AppIndex } from '@/types/app'
import { normalizeSearchText } from '../apps/searchText'

/**
 * The packages of an app picker: the suggested ones first, then the other
 * `matchingApps`. A suggested package that is not installed has no label, so
 * `query` is matched against its name.
 */
export function listPickerPackages(
  apps: AppIndex,
  matchingApps: readonly AppEntry[],
  suggestedPackages: readonly string[],
  query: string
): string[] {
  const matches = new Set(matchingApps.map(({ packageName }) => packageName))
  const searchText = normalizeSearchText(query)
  const suggestedMatches = suggestedPackages.filter((packageName) =>
    apps.has(packageName)
      ? matches.has(packageName)
      : normalizeSearchText(packageName).includes(searchText)
  )
  return [...new Set([...suggestedMatches, ...matches])]
}
