/** In the order in which they are served: an alarm for a held poll, answers, polls, and all else. */
const LANES = ['alarm', 'answer', 'poll', 'normal'] as const;
export type Lane = (typeof LANES)[number];

/** Requests are cheaper a few at a time, but an answer is slow enough to go alone. */
const PER_TURN: Record<Lane, number> = { alarm: 8, answer: 1, poll: 12, normal: 12 };

/** While the database is away, requests must still get their refusal. */
const LONGEST_HOLD_MS = 10;

declare module 'fastify' {
  interface FastifyContextConfig {
    lane?: Lane;
  }
}

/**
 * Lets waiting requests go on a few per turn of the event loop. A thousand phones react to an alarm at once. Served in
 * one turn, they would keep the control room's next request, which never waits here, from even being read.
 */
export class Turns {
  readonly #waiting: Record<Lane, (() => void)[]> = { alarm: [], answer: [], poll: [], normal: [] };
  #admittedAt = 0;

  /** A crowd has to wait here, where an alarm can overtake it, and not in the queue for a database connection. */
  constructor(private readonly hasRoomForReads: () => boolean) {}

  wait(lane: Lane = 'normal'): Promise<void> {
    if (!this.#nextLane()) setImmediate(() => this.#admit());
    return new Promise((admit) => this.#waiting[lane].push(admit));
  }

  #admit(): void {
    const lane = this.#nextLane();
    if (lane !== 'alarm' && !this.hasRoomForReads() && performance.now() - this.#admittedAt < LONGEST_HOLD_MS) {
      setTimeout(() => this.#admit(), 1);
      return;
    }
    this.#admittedAt = performance.now();
    if (lane) for (const admit of this.#waiting[lane].splice(0, PER_TURN[lane])) admit();
    if (this.#nextLane()) setImmediate(() => this.#admit());
  }

  #nextLane(): Lane | undefined {
    return LANES.find((lane) => this.#waiting[lane].length > 0);
  }
}
