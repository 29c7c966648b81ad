import Handlebars from 'handlebars';
import type { Locale } from '../db/schema/users.ts';
import type { MailMessage } from './mailer.ts';

export const DEFAULT_LOCALE: Locale = 'pt-BR';

interface MailLink {
  label: string;
  url: string;
}

/** Plain text throughout: the layout escapes it. */
export interface MailContent {
  subject: string;
  heading: string;
  /** A code or an amount, shown large. */
  highlight?: string;
  /** Shown as a table of labels and values. */
  details?: { label: string; value: string }[];
  /** An entry that is not a string is left out, so that a paragraph can be conditional. */
  paragraphs: (string | false | null | undefined)[];
  action?: MailLink;
  unsubscribe?: MailLink;
}

const renderHtml = Handlebars.compile<MailContent & { locale: Locale }>(`<!doctype html>
<html lang="{{locale}}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>{{subject}}</title></head>
<body style="margin:0;padding:24px 12px;background:#FAF7F2;color:#1B1813;font-family:Poppins,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;table-layout:fixed;overflow-wrap:break-word">
<tr><td style="padding:20px 28px;background:#FABB5B;border-radius:18px 18px 0 0;font-size:22px;font-weight:700">Valinho</td></tr>
<tr><td style="padding:28px;background:#FFFFFF;border-radius:0 0 18px 18px;font-size:16px;line-height:24px">
<h1 style="margin:0 0 16px;font-size:22px;line-height:30px">{{heading}}</h1>
{{#if highlight}}<p style="margin:0 0 16px;padding:16px;background:#FEF1DE;border-radius:14px;font-size:32px;line-height:40px;font-weight:700;text-align:center">{{highlight}}</p>{{/if}}
{{#if details}}<table cellpadding="0" cellspacing="0" style="width:100%;margin:0 0 20px;table-layout:fixed;font-size:14px;line-height:20px">
{{#each details}}<tr><th scope="row" style="width:36%;padding:10px 8px 10px 0;border-bottom:1px solid #E9E4DA;color:#6B655A;font-weight:400;text-align:left;vertical-align:top">{{label}}</th><td style="padding:10px 0;border-bottom:1px solid #E9E4DA;font-weight:600;text-align:right">{{value}}</td></tr>{{/each}}
</table>{{/if}}
{{#each paragraphs}}<p style="margin:0 0 12px">{{this}}</p>{{/each}}
{{#with action}}<a href="{{url}}" style="display:block;margin-top:20px;padding:14px;background:#FABB5B;border-radius:14px;color:#1B1813;font-weight:600;text-align:center;text-decoration:none">{{label}}</a>{{/with}}
</td></tr>
{{#with unsubscribe}}<tr><td style="padding:16px;font-size:12px;text-align:center"><a href="{{url}}" style="color:#6B655A">{{label}}</a></td></tr>{{/with}}
</table>
</body>
</html>`);

function renderText({ heading, highlight, details, paragraphs, action, unsubscribe }: MailContent): string {
  const detailLines = details?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const links = [action, unsubscribe].map((link) => link && `${link.label}: ${link.url}`);
  return [heading, highlight, detailLines, ...paragraphs, ...links].filter(Boolean).join('\n\n');
}

export function composeMail(to: string, locale: Locale, content: MailContent): MailMessage {
  return {
    to,
    subject: content.subject,
    text: renderText(content),
    html: renderHtml({ ...content, paragraphs: content.paragraphs.filter(Boolean), locale }),
    // RFC 8058 one-click unsubscribe.
    headers: content.unsubscribe && {
      'List-Unsubscribe': `<${content.unsubscribe.url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
