import { once } from 'node:events';
import { SECOND } from '@duckrow/domain/time/instants';
import nodeAxios from 'axios/dist/node/axios.cjs';

const sendOverHttp = nodeAxios.getAdapter('http');
const BAD_GATEWAY = { status: 502, data: '<h1>Bad Gateway</h1>', headers: {} };
const NO_ANSWER = new Error('Network Error');

/** An axios adapter that loses and delays requests and answers. A write that the phone gave up on may still arrive. */
export function unreliableNetwork({ server, turns, ledger, mishap }, phone) {
  let changesSynced = null;

  async function travel(request) {
    await turns.wait();
    const isUnwanted = request.method === 'get' && request.signal.aborted;
    if (isUnwanted || phone.isOffline || mishap(0.05)) throw NO_ANSWER;
  }

  // The server would hold a sync in real time, outside the turns, so it is held here instead.
  async function holdUntilChange(seconds) {
    if (changesSynced !== ledger.changeCount) return;
    await Promise.race([
      ledger.nextChange(),
      new Promise((resolve) => setTimeout(resolve, seconds * SECOND)),
    ]);
  }

  async function askServer(request) {
    const params = request.params && { ...request.params, wait: 0 };
    const plain = { params, signal: undefined, onUploadProgress: undefined, maxRedirects: 0 };
    request.headers.set('Accept-Encoding', 'identity');
    const answer = await turns.during(sendOverHttp({ ...request, ...plain }));
    ledger.noteAnswer(request, answer);
    return answer;
  }

  async function carry(request) {
    if (request.params?.wait > 0) await holdUntilChange(request.params.wait);
    await travel(request);
    if (mishap(0.03)) return BAD_GATEWAY;

    const answer = await askServer(request);
    const { restarts } = server;
    const { changeCount } = ledger;

    await travel(request);
    if (server.restarts !== restarts) throw NO_ANSWER;
    if (mishap(0.03)) return BAD_GATEWAY;
    if (request.url === '/sync') changesSynced = changeCount;
    return answer;
  }

  async function giveUpOnAbort({ signal }) {
    await once(signal, 'abort');
    throw NO_ANSWER;
  }

  return (request) => Promise.race([carry(request), giveUpOnAbort(request)]);
}
