/** Numbers each transaction and each removal from Auth or the MediaStore, and fails some. */
export const failSteps = (test, world, shouldFail) => {
  const steps = { count: 0 };
  for (const [service, method] of [
    [world.firestore, 'runTransaction'],
    [world.auth, 'deleteUser'],
    [world.standIns.providers.mediaStore, 'remove'],
  ]) {
    const real = service[method].bind(service);
    test.mock.method(service, method, (...args) =>
      shouldFail(steps.count++, method) ? Promise.reject(new Error('injected')) : real(...args),
    );
  }
  return steps;
};

/** Keeps the backend's log of the injected faults out of the test report. */
export const hushFaults = (test) => test.mock.method(process.stderr, 'write', () => true);
