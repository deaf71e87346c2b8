export const BEHIND_PROXY = { TRUST_PROXY: 'loopback' };

/** Sends a request as a proxy would pass it on for the household with this number. */
export const fromHouse = (number, request) => request.set('X-Forwarded-For', `192.0.2.${number}`);

/** Sends requests all at once, and counts the answers by status. */
export async function sendTogether(count, makeRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => makeRequest(index)));
  const byStatus = {};
  for (const { status } of responses) byStatus[status] = (byStatus[status] ?? 0) + 1;
  return byStatus;
}
