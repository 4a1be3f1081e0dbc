import type { Schemas } from '@/shared/api/types';

import type { Phone, PhoneOptions } from '../support/phone';
import { signInUser } from '../support/scenarios';
import type { TestServer } from '../support/testServer';

type Options = Pick<PhoneOptions, 'viewport'> & { title: string; email?: string };

/** Seeds the demo data and opens the Pact Detail of the pact named `title`. */
export async function openDemoPact(
  server: TestServer,
  openPhone: (options: PhoneOptions) => Promise<Phone>,
  { title, email = 'mina@example.com', viewport }: Options,
): Promise<Phone> {
  await server.seedDemo();
  const user = await signInUser(server, email);
  const { pacts } = await user.api.get<{ pacts: Schemas['Pact'][] }>('/pacts');
  const pact = pacts.find(({ terms }) => terms.title === title);
  if (!pact) throw new Error(`${email} has no demo pact titled "${title}".`);
  return openPhone({ user, viewport, path: `/pact/${pact.id}` });
}
