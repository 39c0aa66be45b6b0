import type { Scene } from './scene'

export const historyScenes: Scene[] = []
