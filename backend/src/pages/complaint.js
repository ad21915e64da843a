import { isClosed } from '@election-platform/contract/complaint-rules';
import { translator } from '../platform/words.js';
import { clip, publicComplaint } from './complaint-parts.js';
import { html, page } from './html.js';
import { keepingLanguage, languageSwitcher } from './languages.js';

function previewTags({ complaint, url, supports, missing }, origin) {
  const { title, body, constituencyName, photoUrls } = complaint;
  const description = [constituencyName, supports, missing, clip(body, 120)].filter(Boolean).join(' · ');
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    ${photoUrls.length > 0 && html`<meta property="og:image" content="${origin}${photoUrls[0]}" />`}
    <meta name="twitter:card" content="${photoUrls.length ? 'summary_large_image' : 'summary'}" />`;
}

// Escaping can make text six times longer, and the page has to stay under 20 KB, so long texts are clipped.
async function sharePage(ctx, req) {
  const shown = await publicComplaint(ctx, req);
  const { complaint, language, day } = shown;
  const { id, title } = complaint;
  const t = translator(language);
  const answer = complaint.responses.findLast(({ byAuthor, text }) => !byAuthor && text);
  return page({
    title,
    language,
    head: previewTags(shown, ctx.config.publicUrl),
    body: html`${languageSwitcher(req)}<small>${shown.overline}</small>
      <h1 dir="auto">${title}</h1>
      <section>
        <h2>${shown.supports}</h2>
        ${shown.missing && html`<p>${shown.missing}</p>`}
        ${
          complaint.supportCount > 0 &&
          html`<table>
            ${shown.figures.map(
              ({ value, label }) =>
                html`<tr>
                  <td>${label}</td>
                  <th>${value}</th>
                </tr>`,
            )}
          </table>`
        }
        ${shown.voidings.slice(-1).map((text) => html`<p><small>${text}</small></p>`)}
        <p>
          <a class="button" href="${keepingLanguage(req, `/complaints/${id}`)}"
            >${t(isClosed(complaint) ? 'complaints:page.read' : 'complaints:page.support')}</a
          >
        </p>
        <p><a href="electionplatform://complaints/${id}">${t('complaints:page.openApp')}</a></p>
      </section>
      <section>
        <small><bdi>${shown.author}</bdi> · ${day(complaint.createdAt)}</small>
        <p class="typed" dir="auto">${clip(complaint.body, 1200)}</p>
        ${complaint.photoUrls.map(
          (url, index) =>
            html`<a href="${url}"
              ><img src="${url}?small=true" alt="${shown.photoLabel(index)}" loading="lazy"
            /></a> `,
        )}
      </section>
      ${
        answer &&
        html`<section>
          <h2>${t('complaints:page.latest')}</h2>
          <small><bdi>${answer.authorName}</bdi> · ${day(answer.createdAt)}</small>
          <p class="typed" dir="auto">${clip(answer.text, 300)}</p>
        </section>`
      }
      <p>
        <a href="/p/${id}/letter?lang=${language}">${t('complaints:print.letter')}</a> ·
        <a href="/p/${id}/poster?lang=${language}">${t('complaints:print.poster')}</a>
      </p>`,
  });
}

export const pages = { 'GET /p/:complaintId': sharePage };
