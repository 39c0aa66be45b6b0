import { testAccessibility } from '../../browser/testAccessibility'
import { historyScenes } from '../../scenes/historyScenes'

testAccessibility(historyScenes)
