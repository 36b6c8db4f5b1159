import { transfers } from "./transfers";

let jobs = 0;

/**
 * Asks the system to let `job` finish if the owner leaves the app. Without that, iOS suspends it and Android 15 cuts its
 * network after some five seconds. The system may say no, and the job runs all the same.
 */
export async function withExtraTime<Result>(job: () => Promise<Result>): Promise<Result> {
  if ((jobs += 1) === 1) transfers?.begin().catch(() => undefined);
  try {
    return await job();
  } finally {
    if ((jobs -= 1) === 0) transfers?.end().catch(() => undefined);
  }
}
