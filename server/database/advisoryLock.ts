import { sql, type Expression } from "kysely";
import type { Database } from "./schema";

function getLockKey(lockName: string | Expression<string>) {
  return sql`hashtext('photic/' || ${lockName})`;
}

/** A condition that is true when no other connection holds the lock. It does not wait. */
export function isLockFree(lockName: Expression<string>): Expression<boolean> {
  return sql`pg_try_advisory_xact_lock(${getLockKey(lockName)})`;
}

/**
 * Waits for the lock `lockName` and runs `operation` on the connection that holds it.
 * PostgreSQL releases the lock when that connection is lost, so an operation that writes through
 * `connection` cannot commit without the lock.
 */
export function withAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  const lockKey = getLockKey(lockName);
  return database.connection().execute(async (connection) => {
    // With the default keepalive, the lock of a host that lost power is held for over two hours.
    await sql`set tcp_keepalives_idle = 60; set tcp_keepalives_interval = 10`.execute(connection);
    await sql`select pg_advisory_lock(${lockKey})`.execute(connection);
    try {
      return await operation(connection);
    } finally {
      // Unlocking fails only on a lost connection, and must not replace the operation's outcome.
      await sql`select pg_advisory_unlock(${lockKey})`.execute(connection).catch(() => {});
    }
  });
}
