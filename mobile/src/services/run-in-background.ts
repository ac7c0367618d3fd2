/** For work that no caller awaits. Each such task runs again on the next launch, return or tap. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn('Background task failed', error));
}
