/** Follows the system time until `setTime` or `advanceTime` fixes it. */
export class FakeClock {
  #fixedTime = null;

  getCurrentTime() {
    return new Date(this.#fixedTime ?? Date.now());
  }

  setTime(time) {
    this.#fixedTime = new Date(time);
  }

  advanceTime(durationMs) {
    this.setTime(this.getCurrentTime().getTime() + durationMs);
  }

  resetTime() {
    this.#fixedTime = null;
  }
}
