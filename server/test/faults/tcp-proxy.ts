import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a free loopback port to the host of `targetUrl` for one test, and injects network faults. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const connections = new Set();
  let isRefusing = false;
  let pendingFault;

  function closeConnection(connection) {
    connection.client.destroy();
    connection.upstream.destroy();
    connections.delete(connection);
  }

  function forwardConnection(client) {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    const connection = { client, upstream, isHung: false, responseFault: undefined };
    connections.add(connection);

    client.on('data', (chunk) => {
      if (pendingFault && chunk.includes(pendingFault.requestText)) {
        connection.responseFault = pendingFault.kind;
        pendingFault = undefined;
      }
      if (!connection.isHung) upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (connection.responseFault === 'drop') closeConnection(connection);
      else if (connection.responseFault === 'hang') connection.isHung = true;
      else if (!connection.isHung) client.write(chunk);
    });
    for (const socket of [client, upstream]) {
      socket.setNoDelay();
      // A reset is followed by 'close'. A hung connection passes on neither.
      socket.on('error', () => {});
      socket.on('close', () => connection.isHung || closeConnection(connection));
    }
  }

  const listener = createServer((client) => (isRefusing ? client.destroy() : forwardConnection(client)));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    connections.forEach(closeConnection);
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: url.href.replace(/\/$/, ''),
    /** Closes every connection and refuses new ones until `restore`. */
    cut() {
      isRefusing = true;
      connections.forEach(closeConnection);
    },
    restore() {
      isRefusing = false;
    },
    /** Delivers the next request that contains `requestText`, and closes in place of its response. */
    dropResponseTo(requestText) {
      pendingFault = { kind: 'drop', requestText };
    },
    /** Delivers the next request that contains `requestText`; its connection then stays open and silent. */
    hangAfter(requestText) {
      pendingFault = { kind: 'hang', requestText };
    },
  };
}
