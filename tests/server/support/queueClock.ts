import PgBoss from "pg-boss";

/** pg-boss looks for expired jobs every 2 minutes, and timer drift can make it skip one turn. */
const MAINTENANCE_INTERVAL_MINUTES = 4;

/** Simulates elapsed time for the job queue, which reads the database's clock. */
export async function advanceQueueClock(databaseUrl: string, minuteCount: number): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, schedule: false, supervise: false });
  await boss.start();
  for (let minute = 1; minute <= minuteCount; minute++) {
    await boss.getDb().executeSql(
      `update pgboss.job
       set started_on = started_on - $1::interval, start_after = start_after - $1::interval`,
      ["1 minute"],
    );
    if (minute % MAINTENANCE_INTERVAL_MINUTES === 0) await boss.maintain();
  }
  await boss.stop();
}
