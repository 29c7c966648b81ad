import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { users } from '../../db/schema/users.ts';
import { sendPage } from '../../pages/layout.ts';
import { getBrowserLocale } from '../../pages/locale.ts';
import { DOWNLOAD_PATH, UNSUBSCRIBE_PATH, verifyUnsubscribeQuery } from './links.ts';
import { createDownloadPage, NOTIFICATION_PAGES } from './pages.ts';

/** These routes serve HTML, so the OpenAPI document leaves them out. */
const PAGE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { config, database } = app.context;

  // RFC 8058 lets a mail client post a multipart or a URL-encoded body. Its content is fixed.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  app.get(DOWNLOAD_PATH, PAGE_OPTIONS, (request, reply) => {
    const locale = getBrowserLocale(request);
    return sendPage(reply, locale, createDownloadPage(config, locale));
  });

  app.route({
    ...PAGE_OPTIONS,
    method: ['GET', 'POST'],
    url: UNSUBSCRIBE_PATH,
    async handler(request, reply) {
      const locale = getBrowserLocale(request);
      const pages = NOTIFICATION_PAGES[locale];
      const userId = verifyUnsubscribeQuery(config, request.query);
      if (userId === null) return sendPage(reply.status(404), locale, pages.invalidLink);
      // Mail scanners follow every link, so only a POST changes the setting.
      if (request.method !== 'POST') return sendPage(reply, locale, pages.unsubscribeForm);

      await database.update(users).set({ emailNotificationsEnabled: false }).where(eq(users.id, userId));
      return sendPage(reply, locale, pages.unsubscribed);
    },
  });
};
