import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { createPushSender } from '@duckrow/backend/modules/push/push.gateways';
import { pino } from 'pino';
import { afterThisTest } from '../clean-up';
import { CREDENTIALS } from './push-credentials';

const HOST = '127.0.0.1';

/** A loopback server that keeps each request and gives the answer that it was last told to. */
async function startMock({ createServer }, firstBody?) {
  let answer = { status: 200, body: firstBody };
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    if (!answer) return sockets.forEach((socket) => socket.destroy());
    response
      .writeHead(answer.status, { 'content-type': 'application/json' })
      .end(JSON.stringify(answer.body));
  });
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, HOST), 'listening');
  afterThisTest(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });

  return {
    port: server.address().port,
    requests,
    answerWith: (status, body) => (answer = { status, body }),
    hangUp: () => (answer = undefined),
  };
}

/** The real senders and their libraries, with every connection that they make led to a loopback mock. */
export async function sendersWithMockGateways(credentials = CREDENTIALS) {
  const apns = await startMock(http2);
  const fcm = await startMock(http, { name: 'projects/duckrow-test/messages/1' });
  const googleSignIn = await startMock(http, { access_token: 'an-access-token', expires_in: 3600 });
  const googleHosts = { 'fcm.googleapis.com': fcm, 'oauth2.googleapis.com': googleSignIn };

  const logLines = [];
  const sender = createPushSender(credentials, pino({}, { write: (line) => logLines.push(line) }), {
    apns: { host: HOST, port: apns.port, createConnection: () => connect(apns.port, HOST) },
    fetch: ({ host, pathname }, options) =>
      fetch(`http://${HOST}:${googleHosts[host].port}${pathname}`, options),
  });
  return { sender, apns, fcm, googleSignIn, logLines };
}
