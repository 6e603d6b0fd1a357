import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, LIMITS, type AppLanguage } from '@rafta/types';
import type { CodePurpose } from '@rafta/types/endpoints/account';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { signInCodes } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import { HttpError } from '../../platform/http/HttpError';
import { expiryJob } from '../../platform/jobs/scheduler';
import { HOUR, instantFrom, MINUTE } from '../../platform/services/clock';
import { codeMail } from './codeMail';

interface Proof {
  email: string;
  code: string;
  purpose?: CodePurpose;
}

/** A code works only for what its mail said that it does. */
const hashOf = (salt: string, { email, code, purpose = 'sign_in' }: Proof): string =>
  digest(salt, email, code, purpose);

const expired = (): HttpError =>
  new HttpError('code_expired', 'This code can no longer be used. Ask for a new one.');

/** Never looks at accounts, so neither the reply nor its timing shows who has one. */
export async function mailCode(
  { db, clock, mailer }: ServerContext,
  email: string,
  language: AppLanguage,
  purpose: CodePurpose,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  // Sent first, so that a mail that fails leaves the previous code working.
  await mailer.send(codeMail(email, code, language, purpose));

  const salt = randomUUID();
  const fresh = {
    salt,
    codeHash: hashOf(salt, { email, code, purpose }),
    tries: 0,
    expiresAt: instantFrom(clock, LIMITS.codeMinutes * MINUTE),
  };
  await db
    .insert(signInCodes)
    .values({ emailHash: digest(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
}

/** Spends a right code on `work`, in one transaction, so that a failure leaves the code usable. */
export async function redeemCode<T>(
  { db, clock }: ServerContext,
  proof: Proof,
  work: (tx: Queries) => Promise<T>,
): Promise<T> {
  const ofEmail = eq(signInCodes.emailHash, digest(proof.email));
  const isLive = and(
    lt(signInCodes.tries, LIMITS.codeTries),
    gt(signInCodes.expiresAt, instantFrom(clock)),
  );
  // The try is counted before the code is compared, so parallel guesses gain nothing.
  const [live] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofEmail, isLive))
    .returning();
  if (!live) throw expired();
  if (live.codeHash !== hashOf(live.salt, proof)) {
    throw new HttpError('code_wrong', 'This is not the code that was mailed last.');
  }

  return db.transaction(async (tx) => {
    const spent = await tx
      .delete(signInCodes)
      .where(and(ofEmail, eq(signInCodes.codeHash, live.codeHash)))
      .returning();
    if (spent.length === 0) throw expired();
    return work(tx);
  });
}

export const deleteExpiredCodes = expiryJob('forget-expired-codes', HOUR, signInCodes.expiresAt);
