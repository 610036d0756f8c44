import { once } from 'node:events';
import { createServer, request as createRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

/** A proxy between one phone and the server. Requests are named by method and path: "POST /auth/refresh". */
export interface Network {
  url: string;
  /** Every request that the server has answered so far. */
  requests: string[];
  /** false closes every connection and refuses new ones. */
  setReachable(isReachable: boolean): void;
  /** The server executes the next such request, but its response is lost. */
  dropNextResponse(requestName: string): void;
  /** Delays the responses to such requests until the returned function is called. */
  holdResponses(requestName: string): () => void;
  close(): Promise<void>;
}

export async function startNetwork(serverUrl: string): Promise<Network> {
  const { hostname, port } = new URL(serverUrl);
  const requests: string[] = [];
  const sockets = new Set<Duplex>();
  const droppedRequestNames = new Set<string>();
  const holdsByRequestName = new Map<string, Promise<void>>();
  let isReachable = true;

  function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const { method, url: path, headers } = request;
    const requestName = `${method} ${path!.split('?')[0]}`;
    const serverRequest = createRequest({ hostname, port, method, path, headers, agent: false });
    serverRequest.on('error', () => response.destroy());
    serverRequest.on('response', async (serverResponse) => {
      requests.push(requestName);
      await holdsByRequestName.get(requestName);
      if (droppedRequestNames.delete(requestName)) response.destroy();
      else serverResponse.pipe(response.writeHead(serverResponse.statusCode!, serverResponse.headers));
    });
    response.on('close', () => serverRequest.destroy());
    request.pipe(serverRequest);
  }

  function forwardWebSocket({ url, headers }: IncomingMessage, socket: Duplex) {
    const serverSocket = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    serverSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, serverSocket, socket, () => serverSocket.destroy());
  }

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) sockets.forEach((socket) => socket.destroy());
  }

  const proxy = createServer(forwardRequest).on('upgrade', forwardWebSocket);
  proxy.on('connection', (socket) => (isReachable ? sockets.add(socket) : socket.destroy()));
  // Closing an idle connection would race with the app's next request on it.
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requests,
    setReachable,
    dropNextResponse: (requestName) => void droppedRequestNames.add(requestName),
    holdResponses(requestName) {
      let releaseResponses!: () => void;
      holdsByRequestName.set(requestName, new Promise((resolve) => (releaseResponses = resolve)));
      return releaseResponses;
    },
    async close() {
      setReachable(false);
      await once(proxy.close(), 'close');
    },
  };
}
