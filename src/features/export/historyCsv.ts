import { formatISO } from 'date-fns/formatISO'
import { unparse } from 'papaparse'
import type { AppIndex } from '@/types/app'
import type { ClosedSession } from '@/types/session'
import { getAppLabel, getForegroundLabel } from '../apps/appLabel'

type CsvValue = string | number | boolean | null

const BYTE_ORDER_MARK = '\uFEFF'
const LINE_END = '\r\n'
// papaparse's own pattern misses a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/

function findLabel(apps: AppIndex, packageName: string | null): string | null {
  return packageName === null ? null : getAppLabel(apps, packageName)
}

/** The names are the same in every language, so that a script can rely on them. */
const COLUMNS: Record<
  string,
  (session: ClosedSession, apps: AppIndex) => CsvValue
> = {
  started_at: (session) => formatISO(session.startedAt),
  ended_at: (session) => formatISO(session.endedAt),
  duration_seconds: (session) => session.durationSec,
  app: (session, apps) => findLabel(apps, session.attributedPackage),
  app_package: (session) => session.attributedPackage,
  outcome: (session) => session.outcome,
  lock_state_at_start: (session) => session.lockStateAtStart,
  lock_result: (session) => session.lockResult,
  was_silenced: (session) => session.wasSilenced,
  source: (session) => session.source,
  input_device: (session) => session.inputDevice,
  screen_on: (session) => session.screenOn,
  during_call: (session) => session.duringCall,
  foreground_app_not_confirmed: (session, apps) =>
    getForegroundLabel(apps, session),
  foreground_package_not_confirmed: (session) => session.foregroundPackage,
  possible_packages_not_confirmed: (session) =>
    session.candidatePackages.join(' '),
  app_named_by_user: (session, apps) =>
    findLabel(apps, session.userConfirmedPackage),
  package_named_by_user: (session) => session.userConfirmedPackage,
}

function formatLines(rows: CsvValue[][]): string {
  const options = { newline: LINE_END, escapeFormulae: FORMULA_PREFIX }
  return rows.length === 0 ? '' : unparse(rows, options) + LINE_END
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(COLUMNS)])
}

export function formatCsvRows(
  sessions: readonly ClosedSession[],
  apps: AppIndex
): string {
  const columns = Object.values(COLUMNS)
  return formatLines(
    sessions.map((session) =>
      columns.map((getValue) => getValue(session, apps))
    )
  )
}
