import helmet from 'helmet';

export function securityHeaders(config) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // A picked photo is read back from its blob: or data: address before it is uploaded.
        connectSrc: ["'self'", 'blob:', 'data:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    strictTransportSecurity: Boolean(config.publicUrl?.startsWith('https:')),
    // These serve browsers and plug-ins that are long gone, and would weigh on every reply.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}
