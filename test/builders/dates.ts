/** The defaults describe user-1 (Mina) on the first day of a round, with all times in UTC. */
export const TODAY = '2027-01-19';
export const NOW = `${TODAY}T12:00:00.000Z`;
