import { isClosed, PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { id } from '@election-platform/contract/fields';
import { found } from '../platform/refusal.js';
import { detailOfComplaint } from '../services/complaints/detail.js';
import { html, page } from './html.js';

const STATUS = {
  open: 'Open complaint',
  petition: 'Petition',
  acknowledged: 'Petition, acknowledged',
  in_progress: 'Petition, in progress',
  resolved: 'Resolved',
  rejected: 'Rejected',
};

// Escaping can make text six times longer, and the page has to stay under 20 KB.
function clip(text, length) {
  const letters = [...text];
  return letters.length > length ? `${letters.slice(0, length).join('')}…` : text;
}

function supportLine({ status, supportCount }) {
  const supports = `${supportCount.toLocaleString('en')} ${supportCount === 1 ? 'support' : 'supports'}`;
  if (status !== 'open') return supports;
  return `${supports}, ${PETITION_THRESHOLD - supportCount} more to become a petition`;
}

function previewTags(complaint, origin) {
  const { title, body, constituencyName, photoUrls } = complaint;
  const description = `${constituencyName}: ${supportLine(complaint)}. ${clip(body, 120)}`;
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${origin}/p/${complaint.id}" />
    ${photoUrls.length > 0 && html`<meta property="og:image" content="${origin}${photoUrls[0]}" />`}
    <meta name="twitter:card" content="${photoUrls.length ? 'summary_large_image' : 'summary'}" />`;
}

function latestAnswer({ responses }) {
  const answer = responses.findLast(({ byAuthor, text }) => !byAuthor && text);
  return (
    answer &&
    html`<section>
      <h2>Latest response</h2>
      <small><bdi>${answer.authorName}</bdi>, ${answer.createdAt.slice(0, 10)}</small>
      <p class="typed" dir="auto">${clip(answer.text, 300)}</p>
    </section>`
  );
}

async function sharePage({ db, clock, config }, { params }) {
  const complaintId = found(id.safeParse(params.complaintId).data);
  const complaint = await detailOfComplaint(db.read, complaintId, null, clock.now());
  const author = complaint.hideName ? 'Name hidden' : (complaint.authorName ?? 'Former user');
  return page({
    title: complaint.title,
    head: previewTags(complaint, config.publicUrl),
    body: html`<small>${STATUS[complaint.status]} · <bdi>${complaint.constituencyName}</bdi></small>
      <h1 dir="auto">${complaint.title}</h1>
      <section>
        <h2>${supportLine(complaint)}</h2>
        <a class="button" href="/complaints/${complaintId}"
          >${isClosed(complaint) ? 'Read the full story' : 'Read and support'}</a
        >
        <p><a href="electionplatform://complaints/${complaintId}">Open in the phone app</a></p>
      </section>
      <section>
        <small><bdi>${author}</bdi>, ${complaint.createdAt.slice(0, 10)}</small>
        <p class="typed" dir="auto">${clip(complaint.body, 1200)}</p>
        ${complaint.photoUrls.map(
          (url, index) =>
            html`<a href="${url}"
              ><img src="${url}?small=true" alt="Photo ${index + 1}" loading="lazy"
            /></a> `,
        )}
      </section>
      ${latestAnswer(complaint)}`,
  });
}

export const pages = { 'GET /p/:complaintId': sharePage };
