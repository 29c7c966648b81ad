import type { FastifyReply } from 'fastify';
import Handlebars from 'handlebars';
import type { Locale } from '../db/schema/users.ts';

interface PageLink {
  label: string;
  url: string;
}

interface PageField {
  name: string;
  label: string;
  type: 'email' | 'text';
  inputMode: 'email' | 'numeric';
  autocomplete: string;
  value?: string;
  error?: string;
}

/** Sent by POST to the page's own URL, as `application/x-www-form-urlencoded`. */
export interface PageForm {
  hiddenValues?: Record<string, string>;
  field?: PageField;
  submitLabel: string;
  isDestructive?: boolean;
}

/** Plain text throughout: the layout escapes it. The parts are shown in this order. */
export interface PageContent {
  heading: string;
  notice?: { tone: 'success' | 'danger'; text: string };
  paragraphs: string[];
  listItems?: string[];
  form?: PageForm;
  /** Shown as buttons. */
  actions?: PageLink[];
  footerLinks?: PageLink[];
}

const STYLES = `
:root { color-scheme: light dark; --background: #FAF7F2; --surface: #FFFFFF; --text: #1B1813; --muted: #6B655A;
  --border: #8F887B; --success: #047857; --success-tint: #E3F4EC; --danger: #BE2F22; --danger-tint: #FCE9E6; }
@media (prefers-color-scheme: dark) {
  :root { --background: #14120E; --surface: #211E19; --text: #F7F3EA; --muted: #B3AC9F;
    --border: #7D766A; --success: #5FD6A4; --success-tint: #15352A; --danger: #FF9185; --danger-tint: #41201C; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Poppins, system-ui, sans-serif; }
header { padding: 28px 20px 68px; background: #FABB5B; color: #1B1813; font-size: 1.5rem; font-weight: 700; }
header div { display: flex; align-items: center; gap: 12px; max-width: 480px; margin: auto; }
main { width: calc(100% - 40px); max-width: 480px; margin: -44px auto 0; padding: 24px; border-radius: 18px;
  background: var(--surface); box-shadow: 0 4px 12px #0000000F; }
main > :last-child { margin-bottom: 0; }
h1 { margin: 0 0 12px; font-size: 1.5rem; line-height: 1.25; }
p, ul { margin: 0 0 12px; }
ul { padding-left: 20px; color: var(--muted); }
li + li { margin-top: 8px; }
.notice { padding: 12px 16px; border-radius: 14px; font-weight: 500; }
.success { background: var(--success-tint); color: var(--success); }
.danger { background: var(--danger-tint); color: var(--danger); }
label { display: block; margin: 20px 0 6px; font-size: .875rem; font-weight: 600; }
input { width: 100%; padding: 13px 16px; border: 1px solid var(--border); border-radius: 14px;
  background: none; color: inherit; font: inherit; }
input[aria-invalid] { border-color: var(--danger); }
#field-error { margin: 6px 0 0; color: var(--danger); font-size: .875rem; }
.button { display: block; width: 100%; margin-top: 16px; padding: 14px; border: 0; border-radius: 14px; cursor: pointer;
  background: #FABB5B; color: #1B1813; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
.button:active { opacity: .8; }
.destructive { background: #BE2F22; color: #FFFFFF; }
footer { padding: 12px 20px 32px; text-align: center; }
footer a { display: inline-block; padding: 12px; color: var(--muted); font-size: .875rem; }`;

const renderHtml = Handlebars.compile<PageContent & { locale: Locale }>(`<!doctype html>
<html lang="{{locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{heading}} · Valinho</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
</head>
<body>
<header><div>
<svg width="44" height="44" viewBox="0 0 44 44" aria-hidden="true">
<rect width="44" height="44" rx="12" fill="#1B1813"/>
<path d="M11 12h22a4 4 0 0 1 4 4v3a3 3 0 0 0 0 6v3a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4v-3a3 3 0 0 0 0-6v-3a4 4 0 0 1 4-4z" fill="#FABB5B"/>
<path d="m17 21 4 5 6-9" fill="none" stroke="#1B1813" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
Valinho
</div></header>
<main>
<h1>{{heading}}</h1>
{{#with notice}}<p class="notice {{tone}}" role="status">{{text}}</p>{{/with}}
{{#each paragraphs}}<p>{{this}}</p>{{/each}}
{{#if listItems}}<ul>{{#each listItems}}<li>{{this}}</li>{{/each}}</ul>{{/if}}
{{#with form}}
<form method="post">
{{#each hiddenValues}}<input type="hidden" name="{{@key}}" value="{{this}}">{{/each}}
{{#with field}}
<label for="field">{{label}}</label>
<input id="field" name="{{name}}" type="{{type}}" inputmode="{{inputMode}}" autocomplete="{{autocomplete}}" value="{{value}}" required{{#if error}} aria-invalid="true" aria-describedby="field-error"{{/if}}>
{{#if error}}<p id="field-error" role="alert">{{error}}</p>{{/if}}
{{/with}}
<button class="button{{#if isDestructive}} destructive{{/if}}">{{submitLabel}}</button>
</form>
{{/with}}
{{#each actions}}<a class="button" href="{{url}}">{{label}}</a>{{/each}}
</main>
<footer>{{#each footerLinks}}<a href="{{url}}">{{label}}</a>{{/each}}</footer>
</body>
</html>`);

/** Answers with a public page, which needs no script and loads no other resource. */
export function sendPage(reply: FastifyReply, locale: Locale, content: PageContent): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderHtml({ ...content, locale }));
}
