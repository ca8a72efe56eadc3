import { MINUTE } from '@crowd/core';
import type { WorkerReply } from './counter-worker';

const WORKER_URL = `${process.env.EXPO_BASE_URL ?? ''}/counter/worker.js`;
/** Loading is most of the wait for a first count, so a worker stays this long for a recount. */
const IDLE_LIFETIME = MINUTE;

interface Counter {
  worker: Worker;
  /** The reply to its latest task, which is loading at first. */
  latest: Promise<WorkerReply>;
}

let kept: Counter | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function discard(): void {
  kept?.worker.terminate();
  kept = undefined;
}

async function nextReply(worker: Worker): Promise<WorkerReply> {
  const reply = await new Promise<WorkerReply>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => resolve(data);
    worker.onerror = (event) => {
      event.preventDefault();
      resolve({ type: 'model_failed', cause: event.message ?? `${WORKER_URL} did not load.` });
    };
  });
  if ('cause' in reply) discard();
  return reply;
}

function startCounter(): Counter {
  const worker = new Worker(WORKER_URL);
  return { worker, latest: nextReply(worker) };
}

interface Lease {
  /** A reply with a `cause` if the worker is of no use. */
  ready: Promise<WorkerReply>;
  /** One picture at a time. It is handed over, and closed by the worker. */
  observe: (picture: ImageBitmap) => Promise<WorkerReply>;
  release: () => void;
}

/** The counting worker, for one camera at a time. */
export function leaseCounter(): Lease {
  clearTimeout(idleTimer);
  const counter = (kept ??= startCounter());
  return {
    ready: counter.latest,
    observe(picture) {
      counter.worker.postMessage(picture, [picture]);
      counter.latest = nextReply(counter.worker);
      return counter.latest;
    },
    release() {
      idleTimer = setTimeout(discard, IDLE_LIFETIME);
    },
  };
}
