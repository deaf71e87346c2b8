import nodeAxios from 'axios/dist/node/axios.cjs';

const sendOverHttp = nodeAxios.getAdapter('http');

/** A phone's connection. A test sets `intercept(request, send)` to lose or answer requests in the server's place. */
export function fakeNetwork() {
  const network = {
    isOffline: false,
    /** Each request that has left the phone, as `POST /tasks`. */
    requests: [],
    intercept: (_request, send) => send(),

    async adapter(config) {
      if (network.isOffline) throw new Error('Network Error');
      const request = `${config.method.toUpperCase()} ${config.url}`;
      network.requests.push(request);
      const answer = await network.intercept(request, () => sendOverHttp(config));
      if (network.isOffline) throw new Error('Network Error');
      return answer;
    },

    /** Handles the next request of this kind, and lets every other through. */
    once(wanted, handle) {
      network.intercept = (request, send) => {
        if (request !== wanted) return send();
        network.intercept = (_request, sendNext) => sendNext();
        return handle(send);
      };
    },

    loseNextAnswerTo(request) {
      network.once(request, async (send) => {
        await send();
        throw new Error('Network Error');
      });
    },

    /** Resolves, once the server has answered, to a function that lets that answer reach the phone. */
    holdNextAnswerTo(request) {
      return new Promise((onAnswered) => {
        network.once(request, async (send) => {
          const answer = await send();
          await new Promise((release) => onAnswered(release));
          return answer;
        });
      });
    },

    answerNext(request, status, data = '') {
      network.once(request, async () => ({ status, data, headers: {} }));
    },
  };
  return network;
}
