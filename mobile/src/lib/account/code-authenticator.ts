import type { CallableOutput } from '@deckroam/domain';

import { throwIfCancelled } from '@/lib/async/run-transfer';
import { withTimeout } from '@/lib/async/with-timeout';
import type { Profile } from '@/lib/user-context';
import type { Backend } from '@/services/backend';

type Credentials = CallableOutput<'verifySignInCode'>;

/** Exchanges an emailed code for the phone's token. */
export class CodeAuthenticator {
  /** A code is single-use, so Retry reuses its result, even one that arrived after the timeout. */
  private acceptedCode: { email: string; code: string; credentials: Credentials } | null = null;

  constructor(
    private readonly backend: Backend,
    private readonly onBeforeTokenChange: () => void,
  ) {}

  async requestCode(email: string): Promise<void> {
    await withTimeout(this.backend.call('requestSignInCode', { email }), 'requestSignInCode');
  }

  authenticate(email: string, code: string): Promise<Profile> {
    const controller = new AbortController();
    return withTimeout(this.exchangeCode(email, code, controller.signal), 'signIn').finally(() =>
      controller.abort(),
    );
  }

  /** Call once the sign-in is complete, so that its code cannot be used again. */
  clearAcceptedCode(): void {
    this.acceptedCode = null;
  }

  private async exchangeCode(email: string, code: string, signal: AbortSignal): Promise<Profile> {
    if (this.acceptedCode?.email !== email || this.acceptedCode.code !== code) {
      const credentials = await this.backend.call('verifySignInCode', { email, code });
      this.acceptedCode = { email, code, credentials };
    }
    // After the timeout, the token could replace that of a user who has signed in since.
    throwIfCancelled(signal);
    const { customToken, ...profile } = this.acceptedCode.credentials;
    this.onBeforeTokenChange();
    await this.backend.signIn(customToken);
    return profile;
  }
}
