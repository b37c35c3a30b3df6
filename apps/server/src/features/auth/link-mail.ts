import { html } from 'hono/html';
import type { Settings } from '../../settings.ts';
import { LINK_MINUTES } from './link-store.ts';

const SMTP_TIMEOUT_MS = 8000;
const SMALL_PRINT = `The link and the code work once, for ${LINK_MINUTES} minutes. Never give them to anyone. If you did not ask for them, you can ignore this e-mail.`;

const asText = (link: string, code: string) =>
  `Open this link to sign in to Skinscan:\n\n${link}\n\nOr type this code in the app: ${code}\n\n${SMALL_PRINT}\n`;

const asHtml = (link: string, code: string) =>
  html`<div style="font: 16px/1.5 sans-serif; max-width: 30em">
    <p><a href="${link}" style="font-size: 20px; font-weight: bold">Sign in to Skinscan</a></p>
    <p>Or type this code in the app:</p>
    <p style="font: bold 28px monospace; letter-spacing: 4px">${code}</p>
    <p>${SMALL_PRINT}</p>
  </div>`.toString();

export async function sendLinkMail(
  mail: NonNullable<Settings['mail']>,
  to: string,
  link: string,
  code: string,
) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: mail.url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mail.from,
    // As an object, so that nothing in it is read as a list of addresses.
    to: { name: '', address: to },
    subject: 'Sign in to Skinscan',
    text: asText(link, code),
    html: asHtml(link, code),
  });
}
