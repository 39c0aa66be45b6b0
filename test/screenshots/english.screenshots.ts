import { captureScenes } from './captureScenes'

captureScenes('en', { language: 'en', fontScale: 1 })
