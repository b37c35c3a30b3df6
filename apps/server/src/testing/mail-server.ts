import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string[];
  /** Headers and body, with quoted-printable undone. */
  source: string;
  link: string;
  token: string;
  code: string;
}

function readMail(to: string[], raw: string): Mail {
  const source = raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  const [link = '', token = ''] = /http\S+#token=([\w-]+)/.exec(source) ?? [];
  return { to, source, link, token, code: /code in the app: (\d+)/.exec(source)?.[1] ?? '' };
}

/** A real SMTP server on loopback that keeps what it receives. It has no mailbox named `nobody`. */
export async function startMailServer() {
  const inbox: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      done(address.startsWith('nobody@') ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope }, done) {
      inbox.push(
        readMail(
          envelope.rcptTo.map(({ address }) => address),
          await text(stream),
        ),
      );
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => new Promise<void>((resolve) => server.close(resolve));

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    inbox,
    close,
    [Symbol.asyncDispose]: close,
  };
}
