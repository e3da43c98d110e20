import { createRuntime } from '../src/runtime/createRuntime';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Starts the app's runtime on `phone` without any screen, and waits for the stored session. */
export async function startRuntime(phone) {
  const runtime = createRuntime(phone.services);
  await new Promise((resolve) => {
    runtime.store.subscribe(() => runtime.store.getState().auth.status !== 'restoring' && resolve());
    stopFunctions.push(runtime.start());
  });
  return runtime;
}
