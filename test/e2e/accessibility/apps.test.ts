import { testAccessibility } from '../../browser/testAccessibility'
import { appsScenes } from '../../scenes/appsScenes'

testAccessibility(appsScenes)
