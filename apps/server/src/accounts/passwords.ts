import { hash } from '@node-rs/argon2';

/** OWASP's figures for argon2id, the library's default algorithm. The memory is in KiB. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashPassword = (password: string): Promise<string> => hash(password, ARGON2);
