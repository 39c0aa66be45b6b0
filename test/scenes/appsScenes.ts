import type { Scene } from './scene'

export const appsScenes: Scene[] = []
