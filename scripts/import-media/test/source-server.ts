import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

/** A local audio host with Range support, whose responses can be cut short. */
export class SourceServer {
  bodiesByPath: Record<string, Buffer> = {};
  /** After this many bytes of a response, the server stops sending. */
  stallAfterByteCount = Infinity;
  requests: { path: string; range?: string }[] = [];
  origin = '';

  private server = createServer(({ url, headers }, response) => {
    this.requests.push({ path: url, range: headers.range });
    const body = this.bodiesByPath[url];
    if (body === undefined) return response.writeHead(404).end();

    const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
    const isRange = headers.range !== undefined && headers['if-range'] === etag;
    const part = body.subarray(isRange ? Number(/\d+/.exec(headers.range)[0]) : 0);
    response.writeHead(isRange ? 206 : 200, { ETag: etag, 'Content-Length': part.length });
    if (part.length > this.stallAfterByteCount) response.write(part.subarray(0, this.stallAfterByteCount));
    else response.end(part);
  });

  async startServer() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${this.server.address().port}`;
  }

  stopServer() {
    this.server.closeAllConnections();
    this.server.close();
  }
}
