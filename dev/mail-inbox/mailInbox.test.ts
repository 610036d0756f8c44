import { createTransport } from 'nodemailer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startMailInbox } from './mailInbox';

async function renderMail(mail: { subject?: string; text?: string; html?: string }) {
  const inbox = await startMailInbox(0, 0);
  onTestFinished(inbox.stop);
  await createTransport(inbox.smtpUrl).sendMail({ from: 'server@fanstead.test', to: 'admin@fanstead.test', ...mail });
  return (await fetch(inbox.pageUrl)).text();
}

describe('mail inbox', () => {
  it('shows the recipient, the decoded subject and a link of a received message', async () => {
    const page = await renderMail({ subject: 'Şifre sıfırlama', text: 'Open http://localhost/reset?code=1&a=2 now' });

    expect(page).toContain('To admin@fanstead.test');
    expect(page).toContain('Şifre sıfırlama');
    expect(page).toContain('<a href="http://localhost/reset?code=1&#38;a=2">');
  });

  it('escapes markup in the subject, the text and the HTML part', async () => {
    const markup = '"><b>North 1</b>';

    const page = await renderMail({ subject: markup, text: `http://localhost/${markup}`, html: markup });

    expect(page).toContain('&#34;&#62;&#60;b&#62;North 1');
    expect(page).not.toContain('<b>');
  });
});
