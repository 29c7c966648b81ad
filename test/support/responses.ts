import { advanceTime } from './app';

/** The next request to `route` reaches the API, and its response is lost. */
export function dropNextResponse(device, route) {
  const removeInterceptor = device.intercept(route, async (_request, forward) => {
    removeInterceptor();
    await forward();
    throw new TypeError('Network request failed');
  });
}

/** The API handles the next request to `route` at once; calling the result delivers its response. */
export function delayNextResponse(device, route) {
  let release;
  const releasePromise = new Promise((resolve) => (release = resolve));
  const removeInterceptor = device.intercept(route, async (_request, forward) => {
    removeInterceptor();
    const response = await forward();
    await releasePromise;
    return response;
  });
  return async () => {
    release();
    await advanceTime(0);
  };
}
