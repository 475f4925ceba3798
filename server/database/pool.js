import once from 'once';
import pg from 'pg';

/**
 * A pg.Pool whose `release` callback ignores a second call. graphile-worker releases its listening
 * client twice if the connection is lost while the worker stops, and pg's error would end the process.
 */
export class DatabasePool extends pg.Pool {
  connect(callback) {
    if (!callback) return super.connect();
    return super.connect((error, client, release) =>
      callback(error, client, release && once(release)),
    );
  }
}
