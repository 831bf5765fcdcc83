import { createStore } from 'zustand/vanilla';

import type { AuthenticationResult, Biometrics } from '@/services/native/Biometrics';

interface Prompt {
  message: string;
  resolve: (result: AuthenticationResult) => void;
}

/** A prompt that stays open until `answerPrompt` is called. */
export class FakeBiometrics implements Biometrics {
  readonly enrollmentStore = createStore<boolean>(() => true);
  readonly promptStore = createStore<Prompt | null>(() => null);

  async isEnrolled(): Promise<boolean> {
    return this.enrollmentStore.getState();
  }

  authenticate(message: string): Promise<AuthenticationResult> {
    return new Promise((resolve) => this.promptStore.setState({ message, resolve }));
  }

  answerPrompt(result: AuthenticationResult): void {
    const prompt = this.promptStore.getState();
    if (!prompt) throw new Error(`No prompt is open for result=${result}`);
    this.promptStore.setState(null);
    prompt.resolve(result);
  }
}
