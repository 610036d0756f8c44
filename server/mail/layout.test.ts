import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { renderHtml, renderText } from './layout';
import { createTranslator } from './translator';

function createContent(text) {
  return {
    language: 'en',
    subject: text,
    blocks: [
      { type: 'paragraph', text },
      { type: 'list', items: [text, text] },
      { type: 'button', label: text, url: text },
      { type: 'literal', text },
      { type: 'note', text },
    ],
  };
}

function extractMarkupCharacters(html) {
  return html.replace(/[^<>"]/g, '');
}

describe('mail layout', () => {
  it('produces the same markup for every text', () => {
    const expectedMarkup = extractMarkupCharacters(renderHtml(createContent('text')));

    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(extractMarkupCharacters(renderHtml(createContent(text)))).toBe(expectedMarkup);
      }),
    );
  });

  it('renders the text part without escaping', () => {
    expect(renderText(createContent('A&B'))).toBe('A&B\n\nA&B\n\n- A&B\n- A&B\n\nA&B:\nA&B\n\nA&B\n\nA&B\n');
  });
});

describe('mail translator', () => {
  const messages = { summary: '{{barnName}}: {{status}}', other: 'Other' };
  const t = createTranslator({ en: messages, tr: messages, ar: messages, ru: messages, de: messages })('de');

  it.each(['$t(other)', '{{status}}', "$& $' $1", '<b>&'])('inserts the value %s literally', (barnName) => {
    expect(t('summary', { barnName, status: 'offline' })).toBe(`${barnName}: offline`);
  });

  it('throws for an unknown key', () => {
    expect(() => t('missing')).toThrow('mail translation key missing does not exist');
  });
});
