import { testAccessibility } from '../../browser/testAccessibility'
import { settingsScenes } from '../../scenes/settingsScenes'

testAccessibility(settingsScenes)
