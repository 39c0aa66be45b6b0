import { testAccessibility } from '../../browser/testAccessibility'
import { failureScenes } from '../../scenes/failureScenes'

testAccessibility(failureScenes)
