import type { AppLanguage } from '@rafta/types';
import { Archive, Database, HardDrive, Library, Mail, Sparkles, Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatFacts, type Check, type Finding } from '../../../server/modules/status/check';
import { Tag } from '../_parts/Table';
import { CAPTION, TINTS } from '../_parts/ui';
import { STATUS_STRINGS } from './strings';

const ICONS = {
  database: Database,
  disk: HardDrive,
  backups: Archive,
  jobs: Timer,
  mail: Mail,
  source: Library,
  model: Sparkles,
};

const TINT_OF = {
  checking: 'neutral',
  ok: 'success',
  warning: 'warning',
  failed: 'danger',
} as const;

interface Props {
  language: AppLanguage;
  check: Check;
  /** Undefined while the check runs. */
  finding?: Finding;
}

export function CheckRow({ language, check: { kind, name }, finding }: Props): ReactNode {
  const strings = STATUS_STRINGS[language];
  const Icon = ICONS[kind];
  const state = finding?.state ?? 'checking';
  const facts = finding ? formatFacts(finding, language) : [];
  const note = finding?.error ? strings.unanswered : finding?.note && strings.notes[finding.note];

  return (
    <div className="flex flex-col gap-3" aria-busy={!finding}>
      <div className="flex items-center gap-3">
        <Icon aria-hidden className="size-4 shrink-0 text-text-muted" />
        <h3 className="type-bodyStrong mr-auto min-w-0 wrap-anywhere">
          {strings.checks[kind]}
          {name && `: ${name}`}
        </h3>
        <Tag tint={TINT_OF[state]}>{strings.states[state]}</Tag>
      </div>
      {facts.length > 0 && (
        <dl className="flex flex-wrap gap-x-8 gap-y-3 pl-7">
          {facts.map(([fact, value]) => (
            <div key={fact} className="min-w-0">
              <dt className={CAPTION}>{strings.facts[fact]}</dt>
              <dd className="mt-0.5 tabular-nums wrap-anywhere">{value}</dd>
            </div>
          ))}
        </dl>
      )}
      {note && (
        <p
          className={`type-small ml-7 rounded-sm border px-3 py-2 ${TINTS[state === 'ok' ? 'neutral' : TINT_OF[state]]}`}
        >
          {note}
          {finding?.error && (
            <samp lang="en" className="mt-1 block font-mono wrap-anywhere">
              {finding.error}
            </samp>
          )}
        </p>
      )}
    </div>
  );
}
