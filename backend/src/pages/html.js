import escapeHtml from 'escape-html';
import { dir } from 'i18next';

class Markup extends String {}

function render(value) {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value instanceof Markup) return value;
  return value == null || value === false ? '' : escapeHtml(value);
}

/** A template whose values stay text, unless they are templates themselves. */
export function html(strings, ...values) {
  const markup = strings.map((string) => string.replace(/\s*\n\s*/g, ' '));
  return new Markup(markup.reduce((joined, string, index) => joined + render(values[index - 1]) + string));
}

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --page: #e8f2ec;
    --card: #fff;
    --ink: #10221a;
    --soft: #526058;
    --link: #0b6b3a;
    --line: #e2ece6;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #08140e;
      --card: #12241b;
      --ink: #e8f2ec;
      --soft: #9eb0a5;
      --link: #6edba0;
      --line: #20382b;
    }
  }
  body {
    margin: 0;
    background: var(--page);
    color: var(--ink);
    font:
      16px/1.5 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    max-width: 40rem;
    margin: auto;
    padding: 16px;
  }
  h1 {
    font-size: 24px;
    line-height: 1.25;
  }
  h2 {
    font-size: 18px;
    margin: 0 0 8px;
  }
  a {
    color: var(--link);
  }
  small {
    color: var(--soft);
  }
  section {
    background: var(--card);
    border-radius: 16px;
    padding: 16px;
    margin: 12px 0;
  }
  img {
    max-width: 100%;
    border-radius: 12px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    text-align: start;
    padding: 8px 4px;
    border-bottom: 1px solid var(--line);
  }
  input {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin: 4px 0 12px;
    padding: 12px;
    border: 1px solid var(--soft);
    border-radius: 12px;
    font: inherit;
  }
  .languages {
    display: flex;
    flex-wrap: wrap;
    column-gap: 10px;
    font-size: 14px;
  }
  .languages > * {
    min-width: 44px;
    line-height: 44px;
    text-align: center;
  }
  body:lang(ur),
  body:lang(ar) {
    font-family: Inter, 'Noto Naskh Arabic', 'Geeza Pro', system-ui, sans-serif;
  }
  html:is(:lang(ur), :lang(ar), :lang(hi)) :is(body, h1, article) {
    line-height: var(--tall-lines, 1.7);
  }
  .typed {
    white-space: pre-wrap;
  }
  .notice {
    background: #f5b301;
    color: #10221a;
    border-radius: 12px;
    padding: 8px 12px;
  }
  .notice a {
    color: inherit;
  }
  .button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    padding: 14px;
    border: 1px solid var(--link);
    border-radius: 16px;
    background: #004225;
    color: #f5b301;
    font: inherit;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
</style>`;

/** A whole script-free page. `head` takes further tags, such as a link preview's. */
export function page({ title, head, body, language = 'en' }) {
  return html`<!doctype html>
    <html lang="${language}" dir="${dir(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head}${STYLE}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
}
