// These pages read no record, so a mail scanner that follows a link neither uses up nor verifies its code.
import { ACCOUNT_LINK_KINDS } from '@fanstead/domain/accounts/accountLinks';
import { accountCodeSchema } from '@fanstead/domain/schemas/auth';
import { languageSchema } from '@fanstead/domain/schemas/common';
import type { Language } from '@fanstead/domain/schemas/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { renderHtml } from '../../mail/layout';
import type { MailBlock, MailContent } from '../../mail/layout';
import { createManualEntryBlocks, getTranslate } from './accountMails';
import type { AccountLink } from './accountMails';

const languageQuerySchema = z.object({ lang: languageSchema.catch('en').default('en') });
const codeQuerySchema = languageQuerySchema.extend({ code: z.string().optional() });

function createOpenAppBlocks(language: Language, appPath: string): MailBlock[] {
  const t = getTranslate(language);
  return [
    { type: 'paragraph', text: t('openOnPhone') },
    { type: 'button', label: t('openApp'), url: `fanstead://${appPath}` },
  ];
}

function createCodeBlocks(link: AccountLink): MailBlock[] {
  const query = new URLSearchParams({ code: link.code, server: link.publicUrl });
  return [...createOpenAppBlocks(link.language, `${link.kind}?${query}`), ...createManualEntryBlocks(link)];
}

function sendPage(reply: FastifyReply, content: MailContent): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderHtml(content));
}

export function registerLinkPageRoutes(app: HttpServer, { config }: ServerContext): void {
  for (const kind of ACCOUNT_LINK_KINDS) {
    app.get(
      `/${kind}`,
      {
        config: { permission: 'public' },
        // The request log of LOG_LEVEL=debug would contain the code.
        logLevel: 'error',
        schema: { summary: `Get the HTML page of a mailed ${kind} link`, querystring: codeQuerySchema },
      },
      ({ query }, reply) => {
        const language = query.lang;
        const t = getTranslate(language);
        const code = accountCodeSchema.safeParse(query.code).data;
        const blocks: MailBlock[] = code
          ? createCodeBlocks({ kind, code, language, publicUrl: config.PUBLIC_URL })
          : [{ type: 'paragraph', text: t('incompleteLink') }];
        return sendPage(reply.status(code ? 200 : 400), { language, subject: t(`${kind}.action`), blocks });
      },
    );
  }

  app.get(
    '/open',
    {
      config: { permission: 'public' },
      schema: { summary: 'Get the HTML page that opens the app', querystring: languageQuerySchema },
    },
    ({ query: { lang: language } }, reply) =>
      sendPage(reply, {
        language,
        subject: getTranslate(language)('openApp'),
        blocks: createOpenAppBlocks(language, 'open'),
      }),
  );
}
