export const ChangeStatus = {
  /** Not yet accepted by the server. */
  Queued: 'queued',
  /** The server failed on it. It is tried again, and holds up only the changes that depend on it. */
  Failed: 'failed',
  /** Set aside until the user confirms or discards it. */
  NeedsConfirmation: 'needsConfirmation',
  /** Accepted. It stays in memory until the screens have reloaded, so nothing flickers back. */
  Sent: 'sent',
  /** Refused, and kept only to tell the user. */
  Refused: 'refused',
  /** Lost against someone's later edit, and kept only to tell the user. */
  Replaced: 'replaced',
  /** Accepted in place of someone's earlier edit, and kept only to tell the user. */
  Overwrote: 'overwrote',
};

const WAITING_STATUSES = [ChangeStatus.Queued, ChangeStatus.Failed, ChangeStatus.NeedsConfirmation];

/** True for a change that the server does not have yet, but may still get. */
export const isWaiting = (change) => WAITING_STATUSES.includes(change.status);

/** True for a change whose effect the screens draw over the cached data. */
export const isShown = (change) => isWaiting(change) || change.status === ChangeStatus.Sent;
