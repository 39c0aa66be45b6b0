const RESTRICTED_USAGE_ACCESS_API_LEVEL = 35

/** Android 15 and later refuse Usage Access to a sideloaded app until the user allows restricted settings. */
export function canUsageAccessBeRestricted(status: {
  apiLevel: number
  hasUsageAccess: boolean
}): boolean {
  return (
    !status.hasUsageAccess &&
    status.apiLevel >= RESTRICTED_USAGE_ACCESS_API_LEVEL
  )
}
