import { parseFeed } from '@rowanmanning/feed-parser';
import { decodeBuffer } from 'encoding-sniffer';

const LONGEST_TITLE = 300;
const LONGEST_URL = 2000;

// Tags are known by name, since a headline may hold other words in angle brackets.
const INLINE_TAGS =
  /<\/?(?:a|abbr|b|cite|code|del|em|font|i|ins|mark|q|s|small|span|strong|sub|sup|time|u|wbr)(?:\s[^<>]*)?\/?>/gi;
const BREAKING_TAGS = /<\/?(?:br|div|h[1-6]|hr|img|li|p|ul)(?:\s[^<>]*)?\/?>/gi;

function webAddress(written, base) {
  const url = URL.parse(written, base);
  return /^https?:$/.test(url?.protocol) && url.href.length <= LONGEST_URL ? url.href : null;
}

function linkOf(item, feedUrl) {
  // The parser takes any words in <link> for a relative address.
  const written = item.element.findElementWithName('link')?.textContentNormalized;
  if (!item.url || (written && !/^(https?:|\/)|^[!-~]+$/i.test(written))) return null;
  return webAddress(item.url, feedUrl);
}

/** In RSS, a guid is the item's address unless it says that it is not. */
function permalinkOf({ element }) {
  const guid = element.findElementWithName('guid');
  if (!guid || guid.getAttribute('ispermalink')?.toLowerCase() === 'false') return null;
  return webAddress(guid.textContentNormalized);
}

function plainText(element) {
  const written = element.textContentNormalized.replaceAll('\0', '');
  const isPlain = element.getAttribute('type') === 'text';
  const text = isPlain ? written : written.replace(INLINE_TAGS, '').replace(BREAKING_TAGS, ' ');
  return text.replace(/\s+/g, ' ').trim();
}

/** The parser ignores prefixes, so it would take a picture's media:title for the headline. That is the last resort. */
function titleOf({ element }) {
  const holders = [
    element,
    ...element.findElementsWithName('group'),
    ...element.findElementsWithName('content'),
  ];
  const titles = holders.flatMap((holder) => holder.findElementsWithName('title'));
  const own = titles.filter(({ namespace }) => namespace === element.namespace);
  return [...own, ...titles].map(plainText).find(Boolean);
}

/** The title, link and date of each item that has an http(s) link. An undated item has a null date. */
export function readFeed({ url, headers, body }) {
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(headers['content-type'] ?? '')?.[1];
  const { items } = parseFeed(decodeBuffer(body, { defaultEncoding: 'utf-8', transportLayerEncodingLabel }));
  return items.flatMap((item) => {
    const link = linkOf(item, url.href) ?? permalinkOf(item);
    if (!link) return [];
    const title = (titleOf(item) ?? link).slice(0, LONGEST_TITLE).toWellFormed();
    return { title, url: link, publishedAt: (item.published ?? item.updated)?.getTime() || null };
  });
}
