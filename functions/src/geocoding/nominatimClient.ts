import {logger} from 'firebase-functions';
import pLimit from 'p-limit';
import pRetry, {AbortError} from 'p-retry';
import type {Schema} from 'yup';

const USER_AGENT = 'Gilog/1.0 (kr.gilog.app)';
/** Nominatim throttles with either status. */
const THROTTLED_STATUSES = [403, 429];

export interface NominatimOptions {
  /** The limit of one attempt. */
  timeoutMs: number;
  retryCount: number;
  /** The delay before the first retry. Each further one doubles it. */
  retryDelayMs: number;
  maxConcurrency: number;
  /** How long no request is sent after one has failed every attempt. */
  cooldownMs: number;
}

const DEFAULT_OPTIONS: NominatimOptions = {
  timeoutMs: 3000,
  retryCount: 2,
  retryDelayMs: 400,
  maxConcurrency: 4,
  cooldownMs: 10_000,
};

/** Resolves to `null` if the server is unavailable or its reply does not match `replySchema`. */
type NominatimClient = <TReply>(
  endpoint: 'search' | 'reverse',
  params: Record<string, string>,
  replySchema: Schema<TReply>,
) => Promise<TReply | null>;

async function fetchJson(url: URL, timeoutMs: number): Promise<unknown> {
  const response = await fetch(url, {
    headers: {'User-Agent': USER_AGENT},
    // A redirect could lead to another host, or away from https.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.ok) {
    return response.json();
  }
  await response.body?.cancel();
  const {status} = response;
  const error = new Error(`HTTP status ${status}`);
  throw status >= 500 || THROTTLED_STATUSES.includes(status)
    ? error
    : new AbortError(error);
}

/** Other messages can quote the reply, which holds addresses and coordinates. */
function describeFailure(error: unknown): string {
  const {name, message} = error as Error;
  return name === 'Error' ? message : name;
}

export function createNominatimClient(
  baseUrl: URL,
  overrides: Partial<NominatimOptions> = {},
): NominatimClient {
  const options = {...DEFAULT_OPTIONS, ...overrides};
  const limitConcurrency = pLimit(options.maxConcurrency);
  // Without a cooldown, each address of an import would wait for its own timeouts during an outage.
  let cooldownEndsAt = 0;

  return (endpoint, params, replySchema) =>
    limitConcurrency(async () => {
      if (Date.now() < cooldownEndsAt) {
        return null;
      }
      const url = new URL(baseUrl);
      url.pathname = `${url.pathname.replace(/\/$/, '')}/${endpoint}`;
      const allParams = {...params, format: 'jsonv2', addressdetails: '1'};
      for (const [name, value] of Object.entries(allParams)) {
        url.searchParams.set(name, value);
      }
      try {
        const reply = await pRetry(() => fetchJson(url, options.timeoutMs), {
          retries: options.retryCount,
          minTimeout: options.retryDelayMs,
        });
        return replySchema.validateSync(reply);
      } catch (error) {
        logger.warn(`Nominatim ${endpoint} failed: ${describeFailure(error)}`);
        cooldownEndsAt = Date.now() + options.cooldownMs;
        return null;
      }
    });
}
