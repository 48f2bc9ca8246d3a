import type { Role } from '@nearside/protocol';
import type { BackendServices } from './operation';
import type { ServerClock } from './server-clock';

export interface ClientServices extends BackendServices {
  clock: ServerClock;
}

/** What the parts of one role's room client share. */
export interface RoomContext extends ClientServices {
  roomId: string;
  role: Role;
}
