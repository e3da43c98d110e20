import { EventTimeline, Section, SurfaceCard } from '../../../components';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { toCorrectionEvent } from '../lib/timelineEvents';

/** Who changed what on a timesheet, with the original times. */
export function CorrectionLog({ corrections, scans }) {
  const context = useTimelineContext(scans);
  if (corrections.length === 0) return null;
  return (
    <Section title="Corrections">
      <SurfaceCard>
        <EventTimeline events={corrections.map((correction) => toCorrectionEvent(correction, context))} />
      </SurfaceCard>
    </Section>
  );
}
