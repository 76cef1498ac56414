import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { messageOf, Problem } from '@mvm/captions';

/** Where people download the local authority's certificate. */
export const AUTHORITY_PATH = '/authority.crt';

/** Each is PEM text. */
export interface Tls {
  key: string;
  cert: string;
  /** The certificate of the local authority, if that is what signed `cert`. */
  authority?: string;
}

export const expiryOf = (certificate: X509Certificate): number => Date.parse(certificate.validTo);

/** Reads the operator's certificate, and refuses one that browsers would. */
export async function readOperatorCertificate(certPath: string, keyPath: string, hostname: string): Promise<Tls> {
  try {
    const [cert, key] = await Promise.all([readFile(certPath, 'utf8'), readFile(keyPath, 'utf8')]);
    createSecureContext({ cert, key });
    const certificate = new X509Certificate(cert);
    const named = isIP(hostname) ? certificate.checkIP(hostname) : certificate.checkHost(hostname);
    if (!named) throw new Error(`it is not for ${hostname}`);
    if (expiryOf(certificate) < Date.now()) throw new Error(`it expired on ${certificate.validTo}`);
    return { cert, key };
  } catch (error) {
    throw new Problem(
      `Can't use the certificate (${messageOf(error)}). Point MVM_TLS_CERT and MVM_TLS_KEY at a current pair of PEM files.`,
    );
  }
}
