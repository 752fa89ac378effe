import { EventEmitter } from "node:events";

import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import { Server } from "socket.io";
import type { z } from "zod";

import { limits } from "@photo-vault/core";
import type { LiveEvent } from "@photo-vault/core";

import { logFault } from "../log.ts";

export const userRoom = (userId: string) => `user/${userId}`;
export const deviceRoom = (deviceId: string) => `device/${deviceId}`;

/** Reaches connected devices, on whichever copy of the server they are. */
export class Hub {
  readonly io = new Server({
    serveClient: false,
    // Polling would need a load balancer to keep each device on one server.
    transports: ["websocket"],
    maxHttpBufferSize: limits.jsonBytes,
  });
  /** The same rooms, for devices that run in this process. */
  readonly inProcess = new EventEmitter().setMaxListeners(0);

  /** With a pool, events also pass through PostgreSQL to the other servers. */
  constructor(pool: Pool | undefined) {
    if (pool) this.io.adapter(createAdapter(pool, { errorHandler: logFault }));
  }

  /** Call it after the commit. */
  send<Payload extends z.ZodType>(
    userIds: readonly string[],
    { event, payload: schema }: LiveEvent<Payload>,
    payload: z.input<Payload>,
    exceptDeviceId = "",
  ): void {
    const checked = schema.parse(payload);
    for (const room of new Set(userIds.map(userRoom))) {
      this.io.to(room).except(deviceRoom(exceptDeviceId)).emit(event, checked);
      this.inProcess.emit(room, event, checked, exceptDeviceId);
    }
  }

  /** Closes the sockets of these devices. Each then asks why, and learns its standing. */
  drop(deviceIds: readonly string[]): void {
    for (const room of deviceIds.map(deviceRoom)) {
      this.io.in(room).disconnectSockets(true);
      this.inProcess.emit(room);
    }
  }
}
