import type { Language } from '@fanstead/domain/schemas/common';

/** Every string is plain text; the layout escapes it. `literal` is text for typing, such as a code or a URL. */
export type MailBlock =
  | { type: 'paragraph' | 'note' | 'literal'; text: string }
  | { type: 'list'; items: string[] }
  | { type: 'button'; label: string; url: string };

export interface MailContent {
  language: Language;
  /** Also the heading. */
  subject: string;
  blocks: MailBlock[];
}

// Mail clients remove style sheets, so each element carries its style.
const STYLES = {
  body: 'margin:0;padding:16px;background:#F4F4F4',
  card: 'max-width:480px;margin:0 auto;padding:24px;border-radius:16px;background:#FFFFFF;color:#070707;font:16px/1.5 system-ui,Arial,sans-serif;overflow-wrap:anywhere',
  brand: 'margin:0;color:#007F62;font-size:18px;font-weight:700',
  heading: 'margin:16px 0;font-size:22px;line-height:1.3',
  paragraph: 'margin:16px 0',
  note: 'margin:16px 0 0;color:#5B6270;font-size:14px',
  literal:
    'margin:8px 0;padding:12px;border-radius:12px;background:#F4F4F4;font:600 16px/1.4 ui-monospace,Menlo,Consolas,monospace;text-align:center;-webkit-user-select:all;user-select:all',
  listItem: 'margin:8px 0',
  button:
    'display:block;margin:24px 0;padding:13px 24px;border-radius:25px;background:#007F62;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
};

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

function renderHtmlBlock(block: MailBlock): string {
  switch (block.type) {
    case 'button':
      return `<a href="${escapeHtml(block.url)}" style="${STYLES.button}">${escapeHtml(block.label)}</a>`;
    case 'list':
      return `<ul>${block.items.map((item) => `<li style="${STYLES.listItem}">${escapeHtml(item)}</li>`).join('')}</ul>`;
    case 'literal':
      return `<p dir="ltr" style="${STYLES.literal}">${escapeHtml(block.text)}</p>`;
    default:
      return `<p style="${STYLES[block.type]}">${escapeHtml(block.text)}</p>`;
  }
}

function renderTextBlock(block: MailBlock): string {
  switch (block.type) {
    case 'button':
      return `${block.label}:\n${block.url}`;
    case 'list':
      return block.items.map((item) => `- ${item}`).join('\n');
    default:
      return block.text;
  }
}

export function renderHtml({ language, subject, blocks }: MailContent): string {
  // Webmail clients remove the <html> element, so the card repeats its attributes.
  const attributes = `lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"`;
  return `<!DOCTYPE html>
<html ${attributes}>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<div ${attributes} style="${STYLES.card}">
<p style="${STYLES.brand}">Fanstead</p>
<h1 style="${STYLES.heading}">${escapeHtml(subject)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</div>
</body>
</html>
`;
}

export function renderText({ subject, blocks }: MailContent): string {
  return `${[subject, ...blocks.map(renderTextBlock)].join('\n\n')}\n`;
}
