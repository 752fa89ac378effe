import type { Db } from "../db/schema.ts";

const PAGE = 1000;
const EMPTY_FEED = { position: 0, mark: "0" };

const marksOf = (db: Db, userId: string) =>
  db.selectFrom("feed_marks").select(["position", "mark"]).where("user_id", "=", userId);

/** A cursor is "place.end.mark". Null where this feed never had that end with that mark. */
async function placeOf(db: Db, userId: string, cursor: string): Promise<number | null> {
  const [, place, end, mark] = /^(\d{1,15})\.(\d{1,15})\.(\w+)$/u.exec(cursor) ?? [];
  if (mark === undefined || Number(place) > Number(end)) return null;
  const known = await marksOf(db, userId).where("position", "=", Number(end)).executeTakeFirst();
  const expected = Number(end) === 0 ? EMPTY_FEED : known;
  return expected?.mark === mark ? Number(place) : null;
}

export async function readFeed(db: Db, userId: string, cursor: string | null) {
  const place = cursor === null ? 0 : await placeOf(db, userId, cursor);
  const newest = marksOf(db, userId).orderBy("position", "desc").limit(1);
  const end = (await newest.executeTakeFirst()) ?? EMPTY_FEED;
  const records = await db
    .selectFrom("records")
    .select(["id", "version", "sealed", "position"])
    .where("user_id", "=", userId)
    .where("position", ">", place ?? 0)
    .where("position", "<=", end.position)
    .orderBy("position")
    .limit(PAGE)
    .execute();
  const reached = records[PAGE - 1]?.position ?? end.position;
  return {
    records,
    cursor: `${reached}.${end.position}.${end.mark}`,
    more: reached < end.position,
    restarted: place === null,
  };
}
