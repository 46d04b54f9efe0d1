export const LIVE_PATH = '/api/live';

// Under the 60-second idle timeout that common proxies use.
export const PING_INTERVAL_MS = 45_000;

/** The WebSocket close code that tells a client that its session has ended. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

export interface LiveMessage {
  /** Stale queries: a router ("applications") or one procedure ("jobs.mine"). */
  topics: string[];
  /** The client refetches after a random delay up to this value, which spreads the load. */
  maxDelayMs: number;
}
