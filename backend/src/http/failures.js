import { codeOfFault } from '../db/faults.js';
import { Refusal } from '../platform/refusal.js';
import { failurePage } from './failure-pages.js';
import { sendJson } from './replies.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // Express marks what the client got wrong, such as a path that cannot be decoded.
  if (error.status >= 400 && error.status < 500)
    return new Refusal(error.status === 404 ? 'not_found' : 'bad_request');
  return new Refusal(codeOfFault(error) ?? 'server_fault');
}

export function answerFailure({ log }) {
  return (err, req, res, _next) => {
    const { status, code, message, fields, problems, values, extra } = asRefusal(err);
    // The route's pattern is logged rather than the URL, which can hold what someone searched for.
    if (status >= 500 && code !== 'overloaded' && !req.socket.destroyed)
      log.error({ err, method: req.method, route: req.route?.path }, 'A request failed');
    if (res.headersSent) return res.destroy();
    res.removeHeader('Content-Disposition');
    if (values?.seconds) res.set('Retry-After', String(values.seconds));
    if (res.locals.isPage) return res.status(status).send(String(failurePage(req, code, values)));
    return sendJson(res, status, { ...extra, error: { code, message, fields, problems, values } });
  };
}
