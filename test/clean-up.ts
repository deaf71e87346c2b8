const steps = [];

/** Has a factory's server, phone or folder put away when the running test ends. */
export function afterThisTest(step) {
  steps.push(step);
}

export async function cleanUp() {
  while (steps.length > 0) await steps.pop()();
}
