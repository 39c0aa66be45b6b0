export { createRuntimePlatform } from './runtimePlatform'
export { createScreenPlatform } from './screenPlatform'
