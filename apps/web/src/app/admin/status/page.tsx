import { LRUCache } from 'lru-cache';
import { Suspense, type ReactNode } from 'react';
import { runCheck, type Check, type Finding } from '../../../server/modules/status/check';
import { serverChecks } from '../../../server/modules/status/serverChecks';
import { serviceChecks } from '../../../server/modules/status/serviceChecks';
import { currentScope } from '../../../server/platform/http/scope';
import { MINUTE } from '../../../server/platform/services/clock';
import { StaffPage } from '../_parts/StaffPage';
import { requireModerator, type StaffContext, type StaffPageProps } from '../_parts/staffContext';
import { CheckRow } from './CheckRow';
import { STATUS_STRINGS } from './strings';

const keyOf = ({ kind, name = '' }: Check): string => `${kind}/${name}`;

/** Reloading the page must neither flood a library's catalogue nor run up the model's bill. */
const serviceFindings = new LRUCache<string, Promise<Finding>, Check>({
  max: 100,
  ttl: 5 * MINUTE,
  memoMethod: (_key, _stale, { context: check }) => runCheck(check),
});

const runCached = (check: Check): Promise<Finding> =>
  serviceFindings.memo(keyOf(check), { context: check });

interface RowProps {
  language: StaffContext['language'];
  check: Check;
  run: typeof runCheck;
}

async function FinishedRow({ run, ...row }: RowProps): Promise<ReactNode> {
  return <CheckRow {...row} finding={await run(row.check)} />;
}

export default async function StatusPage(props: StaffPageProps): Promise<ReactNode> {
  const staff = await requireModerator(props);
  const { language } = staff;
  const { context } = currentScope();
  const { server, services } = STATUS_STRINGS[language].sections;
  const sections = [
    { ...server, checks: serverChecks(async () => context), run: runCheck },
    { ...services, checks: serviceChecks(context), run: runCached },
  ];

  return (
    <StaffPage staff={staff} page="status">
      {sections.map(({ title, lead, checks, run }) => (
        <section
          key={title}
          aria-label={title}
          className="flex max-w-5xl flex-col gap-3 border-t border-border pt-5 lg:flex-row lg:gap-8"
        >
          <div className="shrink-0 lg:w-52">
            <h2 className="type-bodyStrong">{title}</h2>
            <p className="type-small mt-1 text-text-muted">{lead}</p>
          </div>
          <ul className="min-w-0 flex-1 divide-y divide-border rounded-md border border-border bg-card">
            {checks.map((check) => (
              <li key={keyOf(check)} className="p-4">
                <Suspense fallback={<CheckRow language={language} check={check} />}>
                  <FinishedRow language={language} check={check} run={run} />
                </Suspense>
              </li>
            ))}
          </ul>
        </section>
      ))}
    </StaffPage>
  );
}
