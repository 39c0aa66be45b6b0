import { captureScenes } from './captureScenes'

captureScenes('large', { language: 'en', fontScale: 2 })
