import type {EntityManager} from 'typeorm';

/** Returns a lookup for `accountIds`. An account with an empty `displayName` is named by its e-mail address. */
export const loadDisplayNames = async (
  manager: EntityManager,
  accountIds: readonly string[],
): Promise<(accountId: string) => string> => {
  const rows = await manager.query<{id: string; name: string}[]>(
    `SELECT id, COALESCE(NULLIF(body->>'displayName', ''), body->>'email') AS name
     FROM records WHERE owner_id = ANY($1) AND type = 'profile'`,
    [accountIds],
  );
  const namesById = new Map(rows.map(({id, name}) => [id, name]));
  return accountId => {
    const name = namesById.get(accountId);
    if (name === undefined) {
      throw new Error(`no profile was loaded for accountId ${accountId}`);
    }
    return name;
  };
};
