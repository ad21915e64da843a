// A petition is shared as its script-free page, which is the server's and no screen of the app.
export const redirectSystemPath = ({ path }) =>
  path.replace(/^(https?:\/\/[^/]+)?\/p\/(?=[\w-]+\/?(\?|#|$))/, '/complaints/');
