import { nanoid } from 'nanoid';

const DEFAULT_BAG = Object.entries({
  driver: ['Dr'],
  wood: ['3w', '5w'],
  hybrid: ['4h'],
  iron: ['5i', '6i', '7i', '8i', '9i'],
  wedge: ['PW', 'GW', 'SW'],
  putter: ['Pt'],
}).flatMap(([type, labels]) => labels.map((label) => ({ label, type })));

export async function createDefaultBag(transaction, userId) {
  await transaction.queryRows(
    `INSERT INTO clubs (id, user_id, label, type)
     SELECT id, $1, label, type FROM json_to_recordset($2) AS club (id text, label text, type text)`,
    [userId, JSON.stringify(DEFAULT_BAG.map((club) => ({ ...club, id: nanoid() })))],
  );
}
