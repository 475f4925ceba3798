import pg from 'pg';

/**
 * A pg.Client that has an "error" listener from the start. Sequelize adds its own only after
 * connecting, so a connection that PostgreSQL ends at that moment would end the process. The
 * client's queries still reject.
 */
export class DatabaseClient extends pg.Client {
  constructor(options) {
    super(options);
    this.on('error', () => {});
  }
}
