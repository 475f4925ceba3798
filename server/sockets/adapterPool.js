import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

/**
 * The part of `pool` that @socket.io/postgres-adapter uses. The adapter calls `connect` only for
 * its LISTEN connection, and "listening" is emitted each time that connection is established.
 */
export class AdapterPool extends EventEmitter {
  #pool;
  #isConnected = false;
  #lastAttempt;

  constructor(pool) {
    super();
    this.#pool = pool;
  }

  query(text, values) {
    return this.#pool.query(text, values);
  }

  connect() {
    const acquisition = this.#acquireClient();
    this.#lastAttempt = acquisition
      .then((client) => Promise.race([once(client, 'drain'), once(client, 'end')]))
      // The adapter retries a failed attempt.
      .catch(() => {});
    return acquisition;
  }

  /** Resolves once the adapter has handled the result of its last call to `connect`. */
  async waitForAttempt() {
    await this.#lastAttempt;
    await setImmediate();
  }

  async #acquireClient() {
    const client = await this.#pool.connect();
    // The adapter reconnects twice after a loss during LISTEN, which would double every event.
    if (this.#isConnected) {
      client.release();
      throw new Error('The adapter already has a LISTEN connection');
    }
    this.#isConnected = true;
    // The adapter never releases a lost client, so each loss would shrink the pool for good.
    client.once('end', () => {
      this.#isConnected = false;
      client.release(true);
    });
    client.once('drain', () => this.emit('listening'));
    return client;
  }
}
