import type { PushGateway } from '@/types/platform'

/** Never emits a message. */
export class FakePushGateway implements PushGateway {
  isRegistered = false

  async register(): Promise<void> {
    this.isRegistered = true
  }

  onMessage(): void {}
}
