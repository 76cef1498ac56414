import type { FastifyInstance } from 'fastify';

export interface AppLinkOptions {
  /** The team's id, a dot, and the bundle id. */
  iosApp?: string;
  androidApp?: string;
  /** SHA-256 fingerprints of the certificates that sign it. */
  androidFingerprints?: string[];
}

/** The files by which iOS and Android let an installed app open this server's links. Unless set, no app is vouched for. */
export function appLinks(app: FastifyInstance, { iosApp, androidApp, androidFingerprints }: AppLinkOptions): void {
  if (iosApp) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosApp], components: [{ '/': '/j/*' }] }] },
    }));
  }
  if (androidApp) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: androidApp, sha256_cert_fingerprints: androidFingerprints },
      },
    ]);
  }
}
