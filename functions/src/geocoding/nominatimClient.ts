import {logger} from 'firebase-functions';
import pLimit from 'p-limit';
import pRetry, {AbortError} from 'p-retry';
import type {Schema} from 'yup';

const USER_AGENT = 'Gilog/1.0 (kr.gilog.app)';
const HTTP_OK = 200;
/** Nominatim throttles with 403 as well as 429. */
const RETRYABLE_STATUSES = [403, 429, 500, 502, 503, 504];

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

async function fetchBody(
  url: URL,
  timeoutMs: number,
): Promise<{status: number; body: string}> {
  const response = await fetch(url, {
    headers: {'User-Agent': USER_AGENT},
    // A redirect could lead to another host, or away from https.
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  return {status: response.status, body: await response.text()};
}

/** No error quotes the request or the reply, because they hold addresses and coordinates. */
async function fetchReply<TReply>(
  url: URL,
  replySchema: Schema<TReply>,
  timeoutMs: number,
): Promise<TReply> {
  const {status, body} = await fetchBody(url, timeoutMs).catch(error => {
    throw new Error(`no response (${error.cause?.code ?? error.name})`);
  });
  if (status !== HTTP_OK) {
    const message = `HTTP status ${status}`;
    throw RETRYABLE_STATUSES.includes(status)
      ? new Error(message)
      : new AbortError(message);
  }
  try {
    return replySchema.validateSync(JSON.parse(body));
  } catch {
    throw new AbortError('the reply is not in the jsonv2 format');
  }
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
        return await pRetry(
          () => fetchReply(url, replySchema, options.timeoutMs),
          {
            retries: options.retryCount,
            minTimeout: options.retryDelayMs,
          },
        );
      } catch (error) {
        logger.warn(`Nominatim ${endpoint} failed: ${error}`);
        cooldownEndsAt = Date.now() + options.cooldownMs;
        return null;
      }
    });
}
