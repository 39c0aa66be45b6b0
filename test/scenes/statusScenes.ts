import type { Scene } from './scene'

export const statusScenes: Scene[] = []
