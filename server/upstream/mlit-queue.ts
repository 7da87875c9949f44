import PQueue from 'p-queue';
import type { Context } from '../context';
import { ProxyError } from '../proxy-error';

/** Calls overlap when MLIT takes longer than the gap between them. */
export const MAX_RUNNING = 4;
export const MAX_WAITING = 120;
/** A `Retry-After` beyond a day is taken for a mistake. */
const MAX_PAUSE_MS = 24 * 60 * 60 * 1000;

/** A refresh has an old copy to serve meanwhile, so it goes last and leaves half the queue free. */
export type Urgency = 'awaited' | 'refresh';

type Call<T> = (stop: AbortSignal) => Promise<T>;

/** Spaces out the calls to MLIT, and makes none for as long as MLIT asks. */
export function createMlitQueue({ timings }: Context) {
  const queue = new PQueue({
    concurrency: MAX_RUNNING,
    ...(timings.callGapMs > 0 && { interval: timings.callGapMs, intervalCap: 1, strict: true }),
  });
  const waiting = new Set<AbortController>();
  const running = new Set<AbortController>();
  let pause: { until: number; reason: ProxyError; timer: NodeJS.Timeout } | undefined;

  /** Why calls are turned away. A short pause is waited out instead. */
  function refusal(): ProxyError | undefined {
    const bearableMs = pause?.reason.code === 'key-rejected' ? 0 : timings.patienceMs;
    return pause && pause.until - Date.now() > bearableMs ? pause.reason : undefined;
  }

  function pauseUntil(time: number, reason: ProxyError) {
    const until = Math.min(time, Date.now() + MAX_PAUSE_MS);
    if (pause && pause.until >= until) return;
    clearTimeout(pause?.timer);
    queue.pause();
    pause = { until, reason, timer: setTimeout(() => queue.start(), Math.max(0, until - Date.now())) };
    if (refusal()) for (const call of waiting) call.abort(reason);
  }

  async function enqueue<T>(call: Call<T>, urgency: Urgency): Promise<T> {
    const reason = refusal();
    if (reason) throw reason;
    if (waiting.size >= (urgency === 'awaited' ? MAX_WAITING : MAX_WAITING / 2)) {
      throw new ProxyError('upstream-busy', 'Too many calls to MLIT are waiting. Try again shortly.');
    }

    const control = new AbortController();
    const start = async () => {
      waiting.delete(control);
      running.add(control);
      try {
        return await call(control.signal);
      } catch (error) {
        // Here, so that the pause begins before the queue starts its next call.
        if (error instanceof ProxyError && error.retryAt) pauseUntil(error.retryAt, error);
        throw error;
      }
    };
    waiting.add(control);
    try {
      return await queue.add(start, { signal: control.signal, priority: urgency === 'awaited' ? 1 : 0 });
    } finally {
      waiting.delete(control);
      running.delete(control);
    }
  }

  return {
    /** A call that MLIT puts off for a short while is made once more. */
    run: <T>(call: Call<T>, urgency: Urgency): Promise<T> =>
      enqueue(call, urgency).catch((error: unknown) => {
        const wasPutOff = error instanceof ProxyError && error.code === 'upstream-busy' && error.retryAt;
        if (!wasPutOff) throw error;
        return enqueue(call, urgency);
      }),

    close() {
      const reason = new ProxyError('upstream-busy', 'The server is stopping.');
      pauseUntil(Infinity, reason);
      clearTimeout(pause?.timer);
      for (const call of running) call.abort(reason);
    },
  };
}
