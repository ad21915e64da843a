import express from 'express';
import APP_LINKS from '@election-platform/contract/app-links' with { type: 'json' };
import { refuse } from '../platform/refusal.js';

// An id is matched by its length, since a star would also take the printable pages below it from the browser.
const components = APP_LINKS.map((path) => ({ '/': path.replace(':id', '?'.repeat(36)) }));

const appleFile = ({ iosAppId }) =>
  iosAppId && { applinks: { details: [{ appIDs: [iosAppId], components }] } };

function androidFile({ androidPackage, androidFingerprints }) {
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return androidPackage && [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** The files by which iOS and Android learn that this server's links may open in the operator's phone app. */
export function appLinksRouter({ phoneApps }) {
  const serve = (file) => (_req, res) => res.json(file ?? refuse('not_found'));
  return express
    .Router()
    .get('/apple-app-site-association', serve(appleFile(phoneApps)))
    .get('/assetlinks.json', serve(androidFile(phoneApps)));
}
