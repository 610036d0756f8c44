export interface InboxMessage {
  recipients: string[];
  subject: string;
  receivedAt: Date;
  text: string;
  html: string | null;
}

/** Also applies to the `srcdoc` frames, so a message runs no script and loads nothing. */
export const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const STYLE = `
  body { max-width: 46rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui, sans-serif; background: #f4f4f4 }
  article { margin: 1rem 0; padding: 1rem 1.5rem; border-radius: 12px; background: white }
  h2 { margin: 0; font-size: 1.15rem }
  small { color: #555 }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
  iframe { width: 100%; height: 32rem; border: 1px solid #e2e2e2 }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderTextWithLinks(text: string): string {
  // The capture group puts each URL at an odd index.
  return text
    .split(/(https?:\/\/\S+)/)
    .map(escapeHtml)
    .map((part, index) => (index % 2 === 1 ? `<a href="${part}">${part}</a>` : part))
    .join('');
}

function renderHtmlPart(html: string): string {
  return `<details><summary>HTML version</summary><iframe sandbox srcdoc="${escapeHtml(html)}"></iframe></details>`;
}

function renderMessage(message: InboxMessage): string {
  return `<article>
    <h2 dir="auto">${escapeHtml(message.subject)}</h2>
    <small>To ${escapeHtml(message.recipients.join(', '))} at ${message.receivedAt.toLocaleTimeString()}</small>
    <pre dir="auto">${renderTextWithLinks(message.text)}</pre>
    ${message.html === null ? '' : renderHtmlPart(message.html)}
  </article>`;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fanstead mail inbox</title>
    <style>${STYLE}</style>
    <h1>Mail inbox</h1>
    <p>Invitations, password resets and alarms arrive here, newest first. <a href="/">Refresh</a></p>
    ${messages.map(renderMessage).join('') || '<article>No mail yet.</article>'}`;
}
