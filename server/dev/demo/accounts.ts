import type { Pool } from 'pg';
import { queryRows } from '../../src/db/query.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { Species } from '../../src/domain/plans.js';
import { signInWithVerifiedEmail } from '../../src/modules/auth/service.js';
import { redeemReceipt } from '../../src/modules/purchases/service.js';
import { requireOnboarding, type Caller } from '../../src/modules/users/caller.js';
import { savePet, updateUser } from '../../src/modules/users/service.js';
import { issueReceipt } from '../receipts.js';

interface AccountProfile {
  email: string;
  displayName: string;
  species: Species;
  petName: string;
  proUntil?: Date;
}

interface DemoAccount extends Omit<AccountProfile, 'proUntil'> {
  description: string;
  hasPro: boolean;
}

/** The accounts that the dev menu offers. */
export const DEMO_ACCOUNTS = {
  mina: {
    email: 'mina@example.com',
    displayName: 'Mina',
    species: 'shiba',
    petName: 'Mochi',
    hasPro: true,
    description: 'Pro, with a pact of every type and five weeks of history',
  },
  joon: {
    email: 'joon@example.com',
    displayName: 'Joon',
    species: 'cat',
    petName: 'Nabi',
    hasPro: false,
    description: 'Free plan, already owns a pact with a forfeit',
  },
  theo: {
    email: 'theo@example.com',
    displayName: 'Theo',
    species: 'panda',
    petName: 'Bao',
    hasPro: true,
    description: 'Missed a few days, and treats brunch',
  },
  ada: {
    email: 'ada@example.com',
    displayName: 'Ada',
    species: 'rabbit',
    petName: 'Clover',
    hasPro: true,
    description: 'Owns the quit and punctuality pacts',
  },
  remy: {
    email: 'remy@example.com',
    displayName: 'Remy',
    species: 'shiba',
    petName: 'Toast',
    hasPro: false,
    description: 'Missed yesterday, with two messages and a day-off vote waiting',
  },
  sora: {
    email: 'sora@example.com',
    displayName: 'Sora',
    species: 'cat',
    petName: 'Yuzu',
    hasPro: false,
    description: 'Waiting to join Early Birds',
  },
  noah: {
    email: 'noah@example.com',
    displayName: 'Noah',
    species: 'shiba',
    petName: 'Biscuit',
    hasPro: false,
    description: 'New, with a pet and no pacts',
  },
  alexandria: {
    email: 'alexandria@example.com',
    displayName: 'Alexandria Featherstone',
    species: 'rabbit',
    petName: 'Sir Hops-a-Lot',
    hasPro: true,
    description: 'Owns a 30-member pact with long names',
  },
} satisfies Record<string, DemoAccount>;

export type DemoName = keyof typeof DEMO_ACCOUNTS;

/** The demo accounts that exist in the database. */
export async function listDemoAccounts(pool: Pool): Promise<DemoAccount[]> {
  const accounts = Object.values(DEMO_ACCOUNTS);
  const rows = await queryRows<{ email: string }>(
    pool,
    'SELECT email FROM users WHERE email = ANY ($1)',
    [accounts.map((account) => account.email)],
  );
  return accounts.filter((account) => rows.some((row) => row.email === account.email));
}

export async function createAccount(
  dependencies: Dependencies,
  { email, displayName, species, petName, proUntil }: AccountProfile,
  timeZone: string,
): Promise<Caller> {
  const { user } = await signInWithVerifiedEmail(dependencies, { email, timeZone });
  if (proUntil) {
    const receipt = issueReceipt('yearly', dependencies.clock.now(), { expiresAt: proUntil });
    await redeemReceipt(dependencies, user.id, receipt);
  }
  const account = await updateUser(dependencies, user.id, { displayName });
  const { pet } = await savePet(dependencies, account, { species, name: petName });
  return requireOnboarding({ ...account, pet, hasCheckedIn: false });
}
