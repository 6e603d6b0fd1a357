import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ERROR_STATUS, type ErrorReply } from '@rafta/types';

/** For what Node's own parser turns away, to which it would reply with no body. */
export function refuseMalformed({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  if (!socket.writable || !code?.startsWith('HPE_')) return void socket.destroy();
  const error =
    code === 'HPE_HEADER_OVERFLOW'
      ? ({ code: 'too_large', message: 'The address and headers are too long.' } as const)
      : ({ code: 'invalid_request', message: 'The request is not valid HTTP.' } as const);
  const body = JSON.stringify({ error } satisfies ErrorReply);
  const status = ERROR_STATUS[error.code];
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    'connection: close',
  ];
  socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}
