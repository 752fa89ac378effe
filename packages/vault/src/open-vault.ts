import { reportUnsynced } from "./account/unsynced.ts";
import type { Cloud } from "./cloud/cloud.ts";
import { openCloud } from "./cloud/open-cloud.ts";
import { Imports } from "./import/imports.ts";
import { takeInLeftBehind } from "./import/left-behind.ts";
import { openLibrary } from "./library/library.ts";
import type { Library } from "./library/library.ts";
import { People } from "./people/people.ts";
import { Removal } from "./removal/removal.ts";
import type { Session } from "./session.ts";
import { openSharing } from "./sharing/sharing.ts";
import type { Sharing } from "./sharing/sharing.ts";

/** All that an unlocked vault offers. It stops working when its signal aborts. */
export interface OpenVault extends Library {
  imports: Imports;
  removal: Removal;
  /** Only an account vault has one. */
  cloud?: Cloud;
  people?: People;
  sharing?: Sharing;
}

export async function openVault(session: Session): Promise<OpenVault> {
  const library = await openLibrary(session);
  const imports = new Imports(library);
  // What fails here stays where it is, for the next launch.
  await takeInLeftBehind(library).catch(() => {});
  // A full disk must not keep the vault shut. Both are tried again at the next unlock.
  void Promise.allSettled([library.trash.purgeExpired(), imports.resume()]);
  const cloud = session.account && (await openCloud(library, session.account));
  if (session.account) reportUnsynced(library, session.account);
  const removal = new Removal(library, cloud);
  void removal.resume();
  const people = session.account && new People(library, session.account);
  const sharing =
    session.account &&
    cloud &&
    people &&
    openSharing({ ...library, ...session.account, cloud, people }, session.account.live, imports);
  return { ...library, imports, removal, cloud, people, sharing };
}
