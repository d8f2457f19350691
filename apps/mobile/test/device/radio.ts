import { device } from './state';

/** What the app is built with. Its requests never go there: the radio sends them to the test's server. */
export const APP_API_URL = 'http://server.invalid';

export interface Exchange {
  /** As in `POST /device/location`. */
  route: string;
  query: string;
  at: number;
  body?: Record<string, unknown>;
  reply?: Record<string, unknown>;
}

interface Flight {
  config: { url: string; params?: Record<string, number>; headers: Record<string, string> };
  cut(): void;
}

function newRadio() {
  return {
    serverUrl: '',
    /** Every request that the app made, also those that did not get through. */
    log: [] as Exchange[],
    inFlight: new Set<Flight>(),
    losses: new Set<{ part: 'request' | 'reply'; route: RegExp }>(),
    holds: new Map<string, () => Promise<void>>(),
    syncServerClock: async (): Promise<void> => undefined,
  };
}

const globals = globalThis as { fakeRadio?: ReturnType<typeof newRadio> };
export const radio = (globals.fakeRadio ??= newRadio());

export function cutConnections(): void {
  radio.inFlight.forEach((flight) => flight.cut());
  radio.inFlight.clear();
}

export function resetRadio(serverUrl: string): void {
  cutConnections();
  Object.assign(radio, newRadio(), { serverUrl });
}

export function requestsTo(route: string): Exchange[] {
  return radio.log.filter((exchange) => exchange.route === route);
}

/** Loses these requests, or only their replies, while the phone believes it is online. Returns the repair. */
export function lose(part: 'request' | 'reply', route: RegExp): () => void {
  const loss = { part, route };
  radio.losses.add(loss);
  return () => void radio.losses.delete(loss);
}

/** Keeps the next reply on this route from the app until it is released. */
export function holdReply(route: string) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const isHeld = new Promise<void>((resolve) => radio.holds.set(route, () => (resolve(), released)));
  return { isHeld, release };
}

function isLost(part: 'request' | 'reply', { route, query }: Exchange): boolean {
  return [...radio.losses].some((loss) => loss.part === part && loss.route.test(`${route}?${query}`));
}

/** The real axios over real HTTP, with the phone's connection between the app and the server. */
export function loadAxios() {
  const axios = jest.requireActual('axios');
  const http = axios.getAdapter('http');
  const process = device.process;
  const networkError = (config) => new axios.AxiosError('Network Error', 'ERR_NETWORK', config);

  async function send(config, exchange: Exchange, flight: Flight, signal: AbortSignal) {
    if (!device.isOnline || isLost('request', exchange)) throw networkError(config);
    await radio.syncServerClock();
    const response = await http({
      ...config,
      validateStatus: null,
      baseURL: radio.serverUrl,
      signal,
      timeout: 0,
      maxRedirects: 0,
      proxy: false,
    });
    exchange.reply = response.data ? JSON.parse(response.data) : undefined;
    const isReplyLost = isLost('reply', exchange);
    const hold = radio.holds.get(exchange.route);
    radio.holds.delete(exchange.route);
    radio.inFlight.delete(flight);
    await hold?.();
    if (isReplyLost) throw networkError(config);
    // Only now, so that a refusal can be held or lost like any other reply.
    if (!config.validateStatus(response.status))
      throw new axios.AxiosError('Refused', undefined, config, null, response);
    return response;
  }

  function adapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const query = new URLSearchParams(config.params).toString();
    const exchange = { route, query, at: Date.now(), body: config.data && JSON.parse(config.data) };
    const connection = new AbortController();
    const flight = { config, cut: () => connection.abort() };
    config.signal?.addEventListener('abort', flight.cut);
    radio.log.push(exchange);
    radio.inFlight.add(flight);

    return new Promise((resolve, reject) => {
      // A process that has died hears no more.
      const land = (finish) => (outcome) => {
        radio.inFlight.delete(flight);
        config.signal?.removeEventListener('abort', flight.cut);
        if (device.process === process) finish(outcome);
      };
      send(config, exchange, flight, connection.signal).then(land(resolve), land(reject));
    });
  }

  const create = (defaults) => axios.create(defaults?.baseURL === APP_API_URL ? { ...defaults, adapter } : defaults);
  return { ...axios, __esModule: true, default: axios, create };
}
