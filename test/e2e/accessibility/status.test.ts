import { testAccessibility } from '../../browser/testAccessibility'
import { statusScenes } from '../../scenes/statusScenes'

testAccessibility(statusScenes)
