import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** The codegen input for `MicGuardModule.kt`. `MicGuardBridge` documents the methods that it shares. */
export interface Spec extends TurboModule {
  startGuard(): Promise<void>
  stopGuard(): Promise<void>
  setLock(isOn: boolean): Promise<void>
  retryLock(): Promise<void>
  listMicApps(): Promise<unknown>
  openSettings(page: string, packageName: string | null): Promise<void>
  getForeground(): Promise<unknown>
  getSystemStatus(): Promise<unknown>
  readEvents(
    queueId: string,
    afterSequence: number,
    limit: number
  ): Promise<unknown>
  acknowledgeEvents(queueId: string, sequence: number): Promise<void>
  setDeadline(elapsedRealtimeMs: number): Promise<void>
  setStartFlags(guardEnabled: boolean, startAtBoot: boolean): Promise<void>
  clearNativeData(): Promise<void>
  /** Unlike `setTimeout`, this also resolves in the background. It does not wake the phone. */
  waitForDelay(delayMs: number): Promise<void>
  addListener(eventName: string): void
  removeListeners(count: number): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('MicGuard')
