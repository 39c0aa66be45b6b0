import type { CaptureStatus } from '@/types/lock'
import type { NativeEvent } from '@/types/nativeEvent'
import type { PhoneRecording, PhoneState } from './phoneState'

/** The fields of a `NativeEvent` other than its timestamps. */
export type EventFields = { type: NativeEvent['type'] } & Record<
  string,
  unknown
>

interface ReportedRecording {
  sessionKey: string
  recording: PhoneRecording
  silenced: boolean
}

/** The Kotlin side of one process: the service, its observers and the lock. */
export class SimulatedService {
  isRunning = false
  hasMicrophoneType = false
  isLockRequested = false
  private reportedRecordings: ReportedRecording[] = []
  private reportedCaptureStatus: CaptureStatus = 'released'

  constructor(
    private readonly phone: PhoneState,
    private readonly enqueueEvent: (fields: EventFields) => void,
    private readonly createSessionKey: (recording: PhoneRecording) => string
  ) {}

  /** Only a start from a visible app gives the microphone type. */
  start(): void {
    const { phone } = this
    const takesMicrophoneType =
      !this.hasMicrophoneType &&
      phone.isAppVisible() &&
      phone.settings.hasMicrophonePermission
    this.hasMicrophoneType ||= takesMicrophoneType
    if (!this.isRunning) {
      this.isRunning = true
      this.enqueueEvent({
        type: 'serviceStarted',
        isDeviceLocked: phone.isKeyguardLocked,
        processExits: phone.settings.apiLevel >= 30 ? phone.processExits : [],
      })
    } else if (takesMicrophoneType) {
      this.enqueueEvent({ type: 'statusChanged' })
    }
    this.reportSnapshot()
  }

  stop(): void {
    if (!this.isRunning) return
    this.isRunning = false
    this.hasMicrophoneType = false
    this.reportedRecordings = []
    this.reportCaptureStatus()
    this.enqueueEvent({ type: 'serviceStopped', wasRequested: true })
  }

  /** Broadcasts reach a running service only. */
  receiveBroadcast(type: NativeEvent['type']): void {
    if (this.isRunning) this.enqueueEvent({ type })
  }

  getCaptureStatus(): CaptureStatus {
    const { settings, audioMode, recordings } = this.phone
    if (!this.isLockRequested || !this.isRunning) return 'released'
    if (!settings.hasMicrophonePermission) return 'permission_denied'
    if (!this.hasMicrophoneType) return 'service_type_missing'
    if (audioMode !== 'normal') return 'paused_for_call'
    if (!settings.canCapture) return 'failed'
    return !settings.isSystemToggleOn ||
      recordings.some(({ bypassesLock }) => bypassesLock)
      ? 'preempted'
      : 'held'
  }

  isSilenced(recording: PhoneRecording): boolean {
    return (
      !this.phone.settings.isSystemToggleOn ||
      (this.getCaptureStatus() === 'held' && !recording.bypassesLock)
    )
  }

  /** Enqueues the differences from the previous snapshot, the capture status last. */
  reportSnapshot(): void {
    if (!this.isRunning) return
    const previous = this.reportedRecordings
    const { recordings } = this.phone
    previous
      .filter(({ recording }) => !recordings.includes(recording))
      .forEach((reported) => this.reportRecording('stop', reported))
    this.reportedRecordings = recordings.map((recording) => {
      const known = previous.find((other) => other.recording === recording)
      const reported = {
        sessionKey: known?.sessionKey ?? this.createSessionKey(recording),
        recording,
        silenced: this.isSilenced(recording),
      }
      if (known?.silenced !== reported.silenced) {
        this.reportRecording(known ? 'update' : 'start', reported)
      }
      return reported
    })
    this.reportCaptureStatus()
  }

  private reportCaptureStatus(): void {
    const captureStatus = this.getCaptureStatus()
    if (captureStatus === this.reportedCaptureStatus) return
    this.reportedCaptureStatus = captureStatus
    this.enqueueEvent({ type: 'captureStatusChanged', captureStatus })
  }

  private reportRecording(
    type: 'start' | 'update' | 'stop',
    { sessionKey, recording, silenced }: ReportedRecording
  ): void {
    const { settings, audioMode } = this.phone
    this.enqueueEvent({
      type,
      sessionKey,
      package: settings.reportsPackages ? recording.packageName : null,
      source: recording.source,
      inputDevice: recording.inputDevice,
      silenced,
      captureStatus: this.getCaptureStatus(),
      duringCall: audioMode === 'inCall',
      ...(type === 'start' ? this.getStartContext() : {}),
    })
  }

  private getStartContext(): Record<string, unknown> {
    const { apps, settings, isScreenOn, foregroundServicePackages } = this.phone
    const foregroundPackage = this.phone.getReportedForegroundPackage()
    const activePackages = settings.hasUsageAccess
      ? [foregroundPackage, ...foregroundServicePackages]
      : []
    const { keyboardPackage } = settings
    const candidatePackages = [
      ...new Set([...activePackages, keyboardPackage]),
    ].filter((name) => name !== null && apps.get(name)?.micGranted)
    const isKeyboardOnly =
      candidatePackages.includes(keyboardPackage) &&
      !activePackages.includes(keyboardPackage)
    return {
      screenOn: isScreenOn,
      foregroundPackage,
      foregroundLabel: apps.get(foregroundPackage ?? '')?.label ?? null,
      candidatePackages,
      keyboardPackage: isKeyboardOnly ? keyboardPackage : null,
    }
  }
}
