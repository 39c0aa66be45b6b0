import { captureScenes } from './captureScenes'

captureScenes('fr', { language: 'fr', fontScale: 1 })
