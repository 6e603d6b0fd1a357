import { Activity, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { ImportStage } from '@/features/transfer/importing/ImportStage';
import { dismissOutcome, useImportJob } from '@/features/transfer/importing/job/importJob';
import { JobOutcome } from '@/features/transfer/importing/job/JobOutcome';
import { JobProgress } from '@/features/transfer/importing/job/JobProgress';
import { useChosenFile } from '@/features/transfer/importing/useChosenFile';

export function ImportScreen(): ReactElement {
  const chosen = useChosenFile();
  const outcome = useImportJob((job) => job.outcome);
  const closeFile = useEffectEvent(chosen.close);
  useEffect(() => {
    if (outcome) closeFile();
  }, [outcome]);
  useEffect(() => dismissOutcome, []);

  if (outcome) return <JobOutcome outcome={outcome} />;
  return (
    <WithJobProgress>
      <ImportStage {...chosen} />
    </WithJobProgress>
  );
}

/** Its children keep their identity, so React does not draw the hidden preview again and again. */
function WithJobProgress({ children }: { children: ReactNode }): ReactElement {
  const work = useImportJob((job) => job.work);
  return (
    <>
      {work && <JobProgress work={work} />}
      {/* Kept while the work runs, so that cancelling returns to the reader's choices. */}
      <Activity mode={work ? 'hidden' : 'visible'}>{children}</Activity>
    </>
  );
}
