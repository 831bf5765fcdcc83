import { NetworkError } from './errors';

interface TransferOptions {
  /** Any of these aborts the transfer. */
  signals: (AbortSignal | null | undefined)[];
  timeoutMs: number;
}

/** Runs an HTTP exchange. A failure, an abort or the timeout rejects with `NetworkError`. */
export async function runTransfer<Result>(
  { signals, timeoutMs }: TransferOptions,
  transfer: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer = setTimeout(abortTransfer, timeoutMs);

  function abortTransfer() {
    clearTimeout(timer);
    controller.abort();
  }

  function restartTimeout() {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
  }

  for (const signal of signals) {
    signal?.addEventListener('abort', abortTransfer);
    if (signal?.aborted) abortTransfer();
  }
  try {
    return await transfer(controller.signal, restartTimeout);
  } catch (cause) {
    throw new NetworkError('The call received no complete response', { cause });
  } finally {
    clearTimeout(timer);
    for (const signal of signals) signal?.removeEventListener('abort', abortTransfer);
  }
}
