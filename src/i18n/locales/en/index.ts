import common from './common.json'
import time from './time.json'
import notifications from './notifications.json'
import status from './status.json'
import onboarding from './onboarding.json'
import settings from './settings.json'
import about from './about.json'
import lockTest from './lockTest.json'
import keepRunning from './keepRunning.json'
import apps from './apps.json'
import history from './history.json'
import session from './session.json'
import exactNames from './exactNames.json'

export const en = {
  common,
  time,
  notifications,
  status,
  onboarding,
  settings,
  about,
  lockTest,
  keepRunning,
  apps,
  history,
  session,
  exactNames,
}
