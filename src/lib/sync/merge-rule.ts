interface Version {
  updatedAt: number;
  isPending: boolean;
}

/**
 * Whether the server's version of a record replaces the device's. `isAcknowledged` says that
 * `remote` is the server's answer to exactly `local`, which has not been edited since it was sent.
 */
export function shouldAcceptRemote(
  local: Version | undefined,
  remote: Version,
  isAcknowledged: boolean,
): boolean {
  if (local === undefined || isAcknowledged) return true;
  // The server keeps its own version on a tie, so a pending edit with the same time has lost.
  return local.isPending ? remote.updatedAt >= local.updatedAt : remote.updatedAt > local.updatedAt;
}
