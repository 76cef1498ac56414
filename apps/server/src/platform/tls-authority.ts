import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes, webcrypto, X509Certificate } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { messageOf, Problem } from '@mvm/captions';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { PRIVATE_RANGES } from './network.ts';
import { expiryOf, type Tls } from './tls.ts';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY_MS = 86_400_000;
const AUTHORITY_DAYS = 3650;
/** Browsers refuse a server's certificate that lasts over 398 days. */
const SERVER_DAYS = 397;
const RENEW_WITHIN_DAYS = 90;

type Pair = Pick<Tls, 'key' | 'cert'>;

const newKeys = () => webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
const keyText = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();
/** From yesterday, for devices whose clocks run behind. */
const validFor = (days: number) => ({
  notBefore: new Date(Date.now() - DAY_MS),
  notAfter: new Date(Date.now() + (days - 1) * DAY_MS),
});

/** People install the authority on their devices, so it must be unable to vouch for any site on the internet. */
function privateAddressesOnly(): x509.Extension {
  const ranges = PRIVATE_RANGES.map(([network, bits]) => new GeneralName({ iPAddress: `${network}/${bits}` }));
  // A kind of name that isn't listed is unlimited, so host names are held to a domain that can't exist.
  const names = [...ranges, new GeneralName({ dNSName: 'invalid' })];
  const permittedSubtrees = new GeneralSubtrees(names.map((base) => new GeneralSubtree({ base })));
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new NameConstraints({ permittedSubtrees })),
  );
}

async function makeAuthority(): Promise<Pair> {
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // The random part tells apart the authorities of two servers on one device.
    name: `CN=Multilingual Video Meeting ${randomBytes(4).toString('hex')}`,
    keys,
    signingAlgorithm: ALGORITHM,
    ...validFor(AUTHORITY_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      privateAddressesOnly(),
    ],
  });
  return { key: keyText(KeyObject.from(keys.privateKey)), cert: `${certificate.toString('pem')}\n` };
}

async function makeServerPair(authority: Pair, ip: string): Promise<Pair> {
  const keys = await newKeys();
  const issuer = new x509.X509Certificate(authority.cert);
  const issuerKey = createPrivateKey(authority.key).export({ type: 'pkcs8', format: 'der' });
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Meeting server',
    issuer: issuer.subjectName,
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey('pkcs8', issuerKey, ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    ...validFor(SERVER_DAYS),
    extensions: [
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension([{ type: 'ip', value: ip }]),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return { key: keyText(KeyObject.from(keys.privateKey)), cert: `${certificate.toString('pem')}\n` };
}

/** The pair in the file if it still fits, else a new one. One file holds both halves, so they change together. */
async function keptPair(path: string, make: () => Promise<Pair>, fits?: (kept: X509Certificate) => boolean) {
  const text = await readFile(path, 'utf8').catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  });
  if (text !== undefined) {
    const kept = new X509Certificate(text);
    const lasts = expiryOf(kept) > Date.now() + RENEW_WITHIN_DAYS * DAY_MS;
    if (lasts && (fits?.(kept) ?? true)) return { key: keyText(createPrivateKey(text)), cert: kept.toString() };
  }
  const { key, cert } = await make();
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(`${path}.new`, key + cert, { mode: 0o600, flush: true });
  await rename(`${path}.new`, path);
  return { key, cert };
}

/**
 * A certificate for a private address, from this server's own authority. Both are kept, since devices trust the one,
 * and browsers remember an exception for the other.
 */
export async function certifyLocally(dataDir: string, ip: string): Promise<Required<Tls>> {
  const folder = join(dataDir, 'tls');
  try {
    const authority = await keptPair(join(folder, 'authority.pem'), makeAuthority);
    const { publicKey } = new X509Certificate(authority.cert);
    const server = await keptPair(
      join(folder, 'server.pem'),
      () => makeServerPair(authority, ip),
      (kept) => kept.checkIP(ip) !== undefined && kept.verify(publicKey),
    );
    return { ...server, authority: authority.cert };
  } catch (error) {
    throw new Problem(
      `Can't use the certificates in ${folder} (${messageOf(error)}). Remove it to have new ones made.`,
    );
  }
}
