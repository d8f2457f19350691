import { htmlEscape } from 'escape-goat';
import { type FastifyReply } from 'fastify';

/** Markup that is safe to send. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | null | undefined | false | readonly Part[];

function render(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return htmlEscape(part);
  return part instanceof Html ? part.markup : part.map(render).join('');
}

/** A template in which every interpolated string stays text. */
export function html(markup: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({ raw: markup }, ...parts.map(render)));
}

const STYLE = new Html(`
:root { color-scheme: light dark; --page: #f6f6f6; --card: #fff; --text: #262627; --quiet: #525252; --line: #8c8d8d; }
@media (prefers-color-scheme: dark) { :root { --page: #121212; --card: #272625; --text: #f5f5f5; --quiet: #d4d4d4; } }
body { margin: 0 auto; max-width: 28rem; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere;
  background: var(--page); color: var(--text); }
h1 { margin: 0 0 1rem; padding: 1rem; border-radius: 12px; font-size: 1.5rem; line-height: 1.25; background: #475569; color: #fff; }
h1.urgent { background: #b91c1c; }
h1.good, button.good { background: #206f3e; border-color: #206f3e; color: #fff; }
dl { margin: 0 0 1rem; padding: 0.25rem 1rem 1rem; border-radius: 12px; background: var(--card); }
dt { margin-top: 0.75rem; font-size: 0.875rem; color: var(--quiet); }
dd { margin: 0; font-size: 1.125rem; font-weight: 600; white-space: pre-line; }
img { display: block; width: 10rem; height: 10rem; margin: 0 auto 1rem; border-radius: 12px; object-fit: cover; }
button, a.button { display: block; box-sizing: border-box; width: 100%; margin-bottom: 0.75rem; padding: 1.125rem;
  border: 1px solid var(--line); border-radius: 8px; font: inherit; font-size: 1.125rem; font-weight: 600;
  text-align: center; text-decoration: none; background: var(--card); color: var(--text); }
`);

/** Sends a small page that runs no script and loads nothing. */
export function sendPage(reply: FastifyReply, body: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>CPR Alert</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'; img-src data:")
    .send(page.markup);
}
