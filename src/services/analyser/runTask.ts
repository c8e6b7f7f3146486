import { AppState } from 'react-native';
import type { AnalysisJob, Failure } from '@/analysis/contract';
import type { PageResult, PageTask } from '@/analysis/protocol';
import { Refusal } from '@/analysis/refusal';
import { hostFor } from './host';
import { ANALYSER_STOPPED, type Foreground, stopIfCancelled, supervise } from './supervise';

const foreground: Foreground = {
  // iOS is "inactive" under a notification or the control centre, where the page keeps running.
  isActive: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** A phone that deletes the unpacked models this often has no room for them. */
const MAX_UNPACKINGS = 3;

const NO_ROOM: Failure = {
  status: 'failed',
  code: 'low_space',
  reason: 'The phone is too low on space to measure this. Free about 1 GB and record again.',
};

function failureToStart(error: unknown): Failure {
  if (error instanceof Refusal) return error.toFailure();
  console.warn('The analysis could not start.', error);
  return ANALYSER_STOPPED;
}

/** Runs a task on this platform's host of the analysis page, and on a new host if that one loses a file. */
export async function runTask<Task extends PageTask>(
  task: Task,
  { clipUri, signal, onProgress }: Pick<AnalysisJob, 'clipUri' | 'signal' | 'onProgress'>,
): Promise<PageResult<Task>> {
  for (let unpackings = 0; unpackings < MAX_UNPACKINGS; unpackings++) {
    const host = await hostFor(clipUri).catch(failureToStart);
    stopIfCancelled(signal);
    if ('status' in host) return host as PageResult<Task>;
    const result = await supervise(host, task, { signal, onProgress, foreground });
    if (result.status !== 'failed' || !(await host.hasLostFile?.())) return result;
  }
  return NO_ROOM as PageResult<Task>;
}
