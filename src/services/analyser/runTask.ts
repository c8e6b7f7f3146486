import { AppState } from 'react-native';
import type { AnalysisJob } from '@/analysis/contract';
import type { PageResult, PageTask } from '@/analysis/protocol';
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

/** Runs a task on this platform's host of the analysis page. */
export async function runTask<Task extends PageTask>(
  task: Task,
  { clipUri, signal, onProgress }: Pick<AnalysisJob, 'clipUri' | 'signal' | 'onProgress'>,
): Promise<PageResult<Task>> {
  const host = await hostFor(clipUri).catch((error) => console.warn('The analysis could not start.', error));
  stopIfCancelled(signal);
  return host
    ? supervise(host, task, { signal, onProgress, foreground })
    : (ANALYSER_STOPPED as PageResult<Task>);
}
