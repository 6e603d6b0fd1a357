import { reasonFor } from '../../platform/reasonFor';

/** What the checks measure. None of it says anything about any one reader. */
const FACT_UNITS = {
  engine: 'text',
  size: 'bytes',
  readers: 'count',
  freeForData: 'bytes',
  freeForBackups: 'bytes',
  lastGoodBackup: 'instant',
  backupsKept: 'count',
  jobs: 'count',
  lastRun: 'instant',
  failing: 'text',
  overdue: 'text',
  server: 'text',
  sender: 'text',
  results: 'count',
  provider: 'text',
} as const;

export type FactName = keyof typeof FACT_UNITS;
export type CheckState = 'ok' | 'warning' | 'failed';

export const NOTES = {
  diskLow: 'A disk has under 1 GB free, or less than the database’s size.',
  diskFull: 'A disk has under 100 MB free. Make room now.',
  backupsOff: 'Daily backups are off, as RAFTA_BACKUP_DAYS is 0.',
  noBackup: 'There is no backup yet. A running server takes one each day.',
  backupOld: 'The last good backup is over two days old.',
  backupFailed: 'The last daily backup failed. The server’s log says why.',
  logBehind:
    'The withdrawal log is missing or behind. Every server must write to one backup folder.',
  jobsFailed: 'A job failed on its last run. The server’s log says why.',
  jobsOverdue: 'A job is over an hour late. It is stuck, or no server is running.',
  modelOff: 'None is set, so the librarian is off.',
};

export interface Finding {
  state: CheckState;
  facts?: Partial<Record<FactName, string | number>>;
  note?: keyof typeof NOTES;
  /** Why the check could not finish. */
  error?: string;
}

export interface Check {
  kind: 'database' | 'disk' | 'backups' | 'jobs' | 'mail' | 'source' | 'model';
  /** Tells apart several of one kind. */
  name?: string;
  run(): Promise<Finding>;
}

export const runCheck = (check: Check): Promise<Finding> =>
  check.run().catch((error: unknown) => ({ state: 'failed', error: reasonFor(error) }));

function formatFact(name: FactName, value: string | number, language: string): string {
  const unit = FACT_UNITS[name];
  if (unit === 'instant') return `${String(value).slice(0, 16).replace('T', ' ')} UTC`;
  if (unit !== 'bytes') return value.toLocaleString(language);
  const [divisor, symbol] = Number(value) < 1e9 ? [1e6, 'MB'] : [1e9, 'GB'];
  return `${(Number(value) / divisor).toLocaleString(language, { maximumFractionDigits: 1 })} ${symbol}`;
}

/** Leaves out those with no value. */
export const formatFacts = ({ facts = {} }: Finding, language: string): [FactName, string][] =>
  (Object.keys(facts) as FactName[]).flatMap((name): [FactName, string][] => {
    const value = facts[name] ?? '';
    return value === '' ? [] : [[name, formatFact(name, value, language)]];
  });
