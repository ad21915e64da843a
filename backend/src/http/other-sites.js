// What other sites may do: read what any visitor can, and frame a result. No reply that needs a token is open to them.

export const isPublicRead = (call) => call.access === 'public' && call.method === 'GET';

/** A public read can show its caller more than a visitor, so only one that is made as a visitor is opened. */
export const openToOtherSites = (call, answer) => (req, res) => {
  if (call.cache || !req.headers.authorization) res.setHeader('Access-Control-Allow-Origin', '*');
  return answer(req, res);
};

/** A browser asks first before it sends a token across sites, and this never allows that header. */
export function answerPreflight(req, res, next) {
  if (req.headers['access-control-request-method'] !== 'GET') return next();
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET',
    'Access-Control-Allow-Headers': 'If-None-Match, Content-Type',
    'Access-Control-Max-Age': '86400',
  };
  return res.writeHead(204, headers).end();
}

/** For pages with no script, form or account, which leave a framing site nothing to trick anyone into. */
export function allowFraming(res) {
  res.removeHeader('X-Frame-Options');
  res.set({
    'Content-Security-Policy':
      "default-src 'none';style-src 'unsafe-inline';base-uri 'none';form-action 'none';frame-ancestors *",
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
}
