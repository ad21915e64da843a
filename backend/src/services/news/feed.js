import { parseFeed } from '@rowanmanning/feed-parser';
import { decodeBuffer } from 'encoding-sniffer';

const LONGEST_TITLE = 300;
const LONGEST_URL = 2000;

function linkOf(item, feedUrl) {
  // The parser takes any words in <link> for a relative address.
  const written = item.element.findElementWithName('link')?.textContentNormalized;
  if (!item.url || (written && !/^(https?:|\/)|^[!-~]+$/i.test(written))) return null;
  const url = URL.parse(item.url, feedUrl);
  return /^https?:$/.test(url?.protocol) && url.href.length <= LONGEST_URL ? url.href : null;
}

/** The title, link and date of each item that has an http(s) link. An undated item has a null date. */
export function readFeed({ url, headers, body }) {
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(headers['content-type'] ?? '')?.[1];
  const { items } = parseFeed(decodeBuffer(body, { defaultEncoding: 'utf-8', transportLayerEncodingLabel }));
  return items.flatMap((item) => {
    const link = linkOf(item, url.href);
    if (!link) return [];
    const title = (item.title ?? link).replaceAll('\0', '').slice(0, LONGEST_TITLE).toWellFormed();
    return { title, url: link, publishedAt: (item.published ?? item.updated)?.getTime() || null };
  });
}
