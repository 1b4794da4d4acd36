// Runs one exported function on a thread of its own, so that lookups keep answering meanwhile.
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { Refusal } from './refusal.js';

const HEAP_MB = 512;

/** Calls `name(input, onProgress)` from the module at `url`, and gives its result. */
export const inWorker = (url, name, input, onProgress) =>
  new Promise((resolve, reject) => {
    const worker = new Worker(new URL(import.meta.url), {
      workerData: { job: { url: String(url), name, input } },
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    });
    let outcome = {};
    worker.on('message', (message) => {
      if (message.progress) onProgress?.(message.progress);
      else outcome = message;
    });
    worker.on('error', reject);
    // Only now are the thread's files closed and its memory free.
    worker.on('exit', () => {
      const { result, refusal } = outcome;
      if (refusal) reject(new Refusal(refusal.code, refusal));
      else resolve(result);
    });
  });

const runJob = async ({ url, name, input }) => {
  try {
    const work = (await import(url))[name];
    const result = await work(input, (progress) => parentPort.postMessage({ progress }));
    parentPort.postMessage({ result });
  } catch (error) {
    // As a plain Error, since SQLite's own class loses its message on the way out of a thread.
    if (!(error instanceof Refusal)) throw Object.assign(new Error(error.message), error);
    parentPort.postMessage({ refusal: { code: error.code, message: error.message } });
  }
};

if (!isMainThread && workerData?.job) runJob(workerData.job);
