import { PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { id } from '@election-platform/contract/fields';
import { found } from '../platform/refusal.js';
import { languageOf, translator } from '../platform/words.js';
import { getComplaint } from '../services/complaints/detail.js';
import { html } from './html.js';

export function clip(text, length) {
  const letters = [...text];
  return letters.length > length ? `${letters.slice(0, length).join('')}…` : text;
}

/** A complaint as a visitor sees it, with the phrases that its pages share, in the reader's language. */
export async function publicComplaint(ctx, req) {
  const complaint = await getComplaint(ctx, null, {
    complaintId: found(id.safeParse(req.params.complaintId).data),
  });
  const language = languageOf(req);
  const t = translator(language);
  const number = (value) => value.toLocaleString(language);
  const { status, supportCount: count, hideName, authorName, constituencyName: name } = complaint;
  return {
    complaint,
    language,
    url: `${ctx.config.publicUrl}/p/${complaint.id}`,
    day: (time) => new Date(time).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' }),
    author: hideName ? t('complaints:author.hidden') : (authorName ?? t('complaints:author.former')),
    overline: html`${t(`complaints:status.${status}`)} · <bdi>${name}</bdi>`,
    supports: t('complaints:support.count', { count, number: number(count) }),
    missing: status === 'open' && t('complaints:support.missing', { count: PETITION_THRESHOLD - count }),
    figures: ['residentCount', 'confirmedCount', 'newAccountCount'].map((figure) => ({
      value: number(complaint[figure]),
      label: t(`supports:figures.${figure}`),
    })),
    voidings: complaint.voidings.map(({ count, note }) =>
      t('supports:voided.withNote', { count, note: clip(note, 200) }),
    ),
    photoLabel: (index) =>
      t('common:photos.numbered', { number: index + 1, total: complaint.photoUrls.length }),
  };
}
