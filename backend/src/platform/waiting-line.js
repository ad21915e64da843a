const LATE_MS = 1000;
const LONGEST_WAIT_MS = 8000;
// Requests that wait longer outlive the young heap, and collecting them takes time from useful work.
const SHEDDING_WAIT_MS = 25;
const ALWAYS_ROOM_FOR = 64;

/**
 * Requests of one kind that wait for the event loop. A burst may fill it freely. Once its first has waited a second and
 * more still come, it holds only what it has lately served in 25 ms, until a second passes with room.
 */
export class WaitingLine {
  #requests = [];
  #byCaller = new Map();
  #servedAt = [];
  #shedUntil = 0;
  #turnedAway = 0;

  get length() {
    return this.#requests.length;
  }

  get firstArrival() {
    return this.#requests[0]?.arrivedAt ?? Infinity;
  }

  countFor(caller) {
    return this.#byCaller.get(caller) ?? 0;
  }

  /** Says whether there was room. */
  join(request) {
    const now = request.arrivedAt;
    const isShedding = now < this.#shedUntil;
    const isLate = now - this.firstArrival > LATE_MS;
    if ((isShedding || isLate) && this.length >= Math.max(ALWAYS_ROOM_FOR, this.#servedLately(now))) {
      this.#turnedAway = isShedding ? this.#turnedAway + 1 : 1;
      this.#shedUntil = now + LATE_MS;
      return false;
    }
    this.#requests.push(request);
    this.#byCaller.set(request.caller, this.countFor(request.caller) + 1);
    return true;
  }

  takeNext(now) {
    this.#servedLately(now);
    this.#servedAt.push(now);
    return this.#takeFirst();
  }

  *takeOverdue(now) {
    const isFlooded = now < this.#shedUntil && this.#turnedAway > ALWAYS_ROOM_FOR;
    while (now - this.firstArrival > (isFlooded ? LATE_MS : LONGEST_WAIT_MS)) yield this.#takeFirst();
  }

  #servedLately(now) {
    while (now - this.#servedAt[0] > SHEDDING_WAIT_MS) this.#servedAt.shift();
    return this.#servedAt.length;
  }

  #takeFirst() {
    const request = this.#requests.shift();
    const left = this.countFor(request.caller) - 1;
    if (left) this.#byCaller.set(request.caller, left);
    else this.#byCaller.delete(request.caller);
    return request;
  }
}
