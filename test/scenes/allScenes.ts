import { appsScenes } from './appsScenes'
import { failureScenes } from './failureScenes'
import { historyScenes } from './historyScenes'
import { settingsScenes } from './settingsScenes'
import { statusScenes } from './statusScenes'

export const allScenes = [
  ...statusScenes,
  ...appsScenes,
  ...historyScenes,
  ...settingsScenes,
  ...failureScenes,
]
