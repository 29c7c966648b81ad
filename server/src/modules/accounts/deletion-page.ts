import formbody from '@fastify/formbody';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { LOCALES, users, type Locale } from '../../db/schema/users.ts';
import { ApiError } from '../../errors.ts';
import { sendPage, type PageContent } from '../../pages/layout.ts';
import { getBrowserLocale } from '../../pages/locale.ts';
import { emailSchema } from '../../utils/schemas.ts';
import { signInCodeSchema } from '../auth/schemas.ts';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-codes.ts';
import { describePendingDeletion } from './deletion-notice.ts';
import { DELETION_TEXTS } from './deletion-texts.ts';
import { previewDeletion, requestDeletion } from './deletion.ts';

const querySchema = z.object({ locale: z.enum(LOCALES).optional().catch(undefined) });
/** Accepts any text, so that a mistake is answered with the form and not with a JSON error. */
const formSchema = z.object({ email: z.string().default(''), code: z.string().optional() });

function createEmailPage(locale: Locale, value = '', error?: string): PageContent {
  const texts = DELETION_TEXTS[locale];
  return {
    heading: texts.heading,
    paragraphs: [texts.introduction],
    listItems: texts.consequences,
    form: {
      field: {
        name: 'email',
        label: texts.emailLabel,
        type: 'email',
        inputMode: 'email',
        autocomplete: 'email',
        value,
        error,
      },
      submitLabel: texts.sendCode,
    },
    footerLinks: LOCALES.filter((otherLocale) => otherLocale !== locale).map((otherLocale) => ({
      label: DELETION_TEXTS[otherLocale].languageName,
      url: `?locale=${otherLocale}`,
    })),
  };
}

function createCodePage(locale: Locale, email: string, error?: string): PageContent {
  const texts = DELETION_TEXTS[locale];
  return {
    heading: texts.codeHeading,
    paragraphs: [texts.describeSentCode(email)],
    form: {
      hiddenValues: { email },
      field: {
        name: 'code',
        label: texts.codeLabel,
        type: 'text',
        inputMode: 'numeric',
        autocomplete: 'one-time-code',
        error,
      },
      submitLabel: texts.requestDeletion,
      isDestructive: true,
    },
    footerLinks: [{ label: texts.startOver, url: `?locale=${locale}` }],
  };
}

function describeRefusal({ code, details }: ApiError, locale: Locale): string {
  const texts = DELETION_TEXTS[locale];
  if (details?.retryAfterSeconds) return texts.describeRateLimit(Math.ceil(details.retryAfterSeconds / 60));
  return code === 'invalid_sign_in_code' ? texts.invalidCode : texts.unavailable;
}

/** Whether an account exists is revealed only after the right code. */
async function requestDeletionByCode(
  context: Context,
  { email, code, locale }: { email: string; code: string; locale: Locale },
): Promise<PageContent> {
  const texts = DELETION_TEXTS[locale];
  const parsedCode = signInCodeSchema.safeParse(code).data;
  if (parsedCode === undefined) throw new ApiError('invalid_sign_in_code');
  await consumeSignInCode(context, email, parsedCode);

  const [user] = await context.database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return { heading: texts.noAccountHeading, paragraphs: [texts.describeNoAccount(email)] };

  const preview = await previewDeletion(context, user.id);
  if (preview.ownedBusinesses.length > 0) {
    return {
      heading: texts.ownerHeading,
      paragraphs: [texts.ownerInstruction],
      listItems: preview.ownedBusinesses.map(({ name }) => name),
    };
  }
  await requestDeletion(context, user.id);
  return { heading: texts.pendingHeading, paragraphs: describePendingDeletion(preview, locale) };
}

/** The page whose URL the app stores' listings give for deleting an account without the app. */
export const deletionPageRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  await app.register(formbody);

  app.get(
    '/delete-account',
    { config: { access: 'public' }, schema: { hide: true, querystring: querySchema } },
    (request, reply) => {
      const locale = request.query.locale ?? getBrowserLocale(request);
      return sendPage(reply, locale, createEmailPage(locale));
    },
  );

  // The first step sends `email`; the second adds `code`.
  app.post(
    '/delete-account',
    { config: { access: 'public' }, schema: { hide: true, querystring: querySchema, body: formSchema } },
    async (request, reply) => {
      const locale = request.query.locale ?? getBrowserLocale(request);
      const { code } = request.body;
      const email = emailSchema.safeParse(request.body.email).data;
      if (email === undefined) {
        const page = createEmailPage(locale, request.body.email, DELETION_TEXTS[locale].invalidEmail);
        return sendPage(reply.status(400), locale, page);
      }

      try {
        if (code !== undefined) {
          return sendPage(reply, locale, await requestDeletionByCode(context, { email, code, locale }));
        }
        await sendSignInCode(context, { email, locale, ipAddress: request.ip });
        return sendPage(reply, locale, createCodePage(locale, email));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.status >= 500) request.log.error({ err: error }, 'Request failed');
        const createPage = code === undefined ? createEmailPage : createCodePage;
        return sendPage(
          reply.status(error.status),
          locale,
          createPage(locale, email, describeRefusal(error, locale)),
        );
      }
    },
  );
};
