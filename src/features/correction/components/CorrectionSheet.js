import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  AppText,
  DateField,
  FormField,
  FormSheet,
  Row,
  SelectField,
  showToast,
  TimeField,
} from '../../../components';
import { addDays, formatDate } from '../../../lib/dates';
import { requireValue, TEXT_RULES } from '../../../lib/fieldRules';
import { useServices, useSession, useToday } from '../../../runtime';
import { formatSessionDuration, formatSessionTimes } from '../../attendance';
import { useMemberNames } from '../../member';
import { useSites } from '../../site';
import { useCorrectionActions } from '../hooks/useCorrections';
import { CORRECTION_KINDS } from '../lib/correctionKinds';
import { endsNextDay, getChangedInstants, toFormTimes, toInstants } from '../lib/sessionTimes';

const HALF_WIDTH = { flex: 1 };

function TimeFields({ form, maxDate }) {
  const { timeZone } = useSession();
  const times = useWatch({ control: form.control });
  const hasBothTimes = Boolean(times.startedAt && times.endedAt);
  return (
    <>
      <FormField form={form} name="date" as={DateField} label="Day" maxDate={maxDate} />
      <Row align="flex-start">
        <FormField
          form={form}
          name="startedAt"
          as={TimeField}
          label="Start"
          icon={undefined}
          rules={requireValue('Choose the start.')}
          style={HALF_WIDTH}
        />
        <FormField
          form={form}
          name="endedAt"
          as={TimeField}
          label="End"
          icon={undefined}
          rules={requireValue('Choose the end.')}
          style={HALF_WIDTH}
        />
      </Row>
      {hasBothTimes && (
        <AppText variant="label" aria-live="polite">
          {formatSessionDuration(toInstants(times, timeZone))} in total
          {endsNextDay(times) && ', ending the next day'}
        </AppText>
      )}
    </>
  );
}

function SiteField({ form }) {
  const options = useSites().items?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <FormField
      form={form}
      name="siteId"
      as={SelectField}
      label="Site"
      icon="location-outline"
      isOptional
      noneLabel="No site"
      options={options}
    />
  );
}

/**
 * Makes one correction of `kind`. `session` is the work session to correct; `add_session` takes a `date`
 * instead, and `void_scan` also a `scanId`. One of `requests` that is open for the same day is resolved.
 */
export function CorrectionSheet({ kind, memberId, session, scanId, date, requests, ...sheetProps }) {
  const { timeZone } = useSession();
  const today = useToday();
  const getMemberName = useMemberNames();
  const { createCorrection } = useCorrectionActions();
  const [id] = useState(useServices().crypto.createId);
  const { icon, title, text, hasTimes, submitLabel, logTitle, isDestructive } = CORRECTION_KINDS[kind];
  const initialTimes = session ? toFormTimes(session, timeZone) : { date, startedAt: '', endedAt: '' };
  const form = useForm({ defaultValues: { ...(hasTimes && initialTimes), siteId: null, reason: '' } });
  const isReasonOptional = kind === 'confirm';

  async function handleSubmit({ reason, siteId, ...times }) {
    const correctedDate = times.date ?? session.date;
    const request = requests.find(
      (candidate) =>
        candidate.status === 'open' && candidate.memberId === memberId && candidate.date === correctedDate,
    );
    await createCorrection({
      ...(hasTimes && getChangedInstants(times, session, timeZone)),
      id,
      kind,
      memberId,
      workSessionId: session?.id,
      scanId,
      siteId: siteId ?? undefined,
      reason,
      requestId: request?.id,
    });
    showToast(logTitle);
  }

  const subject = session ? [formatDate(session.date, today), formatSessionTimes(session, timeZone)] : [];
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      icon={icon}
      tone={isDestructive ? 'danger' : 'primary'}
      title={title}
      subtitle={[getMemberName(memberId), ...subject].join(' · ')}
      submitLabel={submitLabel}
      submitVariant={isDestructive ? 'destructive' : 'primary'}
      onSubmit={handleSubmit}
    >
      {hasTimes ? (
        <TimeFields form={form} maxDate={session ? today : addDays(today, -1)} />
      ) : (
        <AppText isSecondary>{text}</AppText>
      )}
      {!session && <SiteField form={form} />}
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint="Shown on the timesheet, beside the original times."
        isOptional={isReasonOptional}
        rules={isReasonOptional ? TEXT_RULES : requireValue('Say why you’re changing this.', TEXT_RULES)}
      />
    </FormSheet>
  );
}
