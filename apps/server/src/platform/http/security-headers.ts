import type { FastifyHelmetOptions } from '@fastify/helmet';
import { PLAIN_PAGE_SCRIPT } from './plain-page.ts';

export function securityHeaders(publicUrl: string | undefined): FastifyHelmetOptions {
  const site = publicUrl ? new URL(publicUrl) : undefined;
  return {
    contentSecurityPolicy: {
      // Helmet's defaults allow any https: host, and upgrade requests, which breaks http://localhost in Safari.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", PLAIN_PAGE_SCRIPT],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        // Older Safari does not count WebSockets under 'self'.
        connectSrc: ["'self'", ...(site ? [site.origin.replace(/^http/, 'ws')] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Pinning a local name to HTTPS would break every other program that is served under it.
    strictTransportSecurity:
      site?.protocol === 'https:' && !/(^localhost|\.local)$/.test(site.hostname)
        ? { includeSubDomains: false }
        : false,
    xFrameOptions: { action: 'deny' },
  };
}
