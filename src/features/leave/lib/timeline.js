import { LEAVE_STATUSES } from './appearance';

/** Returns what has happened to `request`, oldest first, as `{ label, icon, tone, memberId, at, text }`. */
export function listEvents(request) {
  const { memberId, createdAt, note, reviewerId, decidedAt, reason, cancelledBy, cancelledAt, cancelReason } =
    request;
  // Only approved leave can be cancelled after a decision.
  const decision = request.status === 'rejected' ? 'rejected' : 'approved';
  return [
    { label: 'Requested', icon: 'paper-plane', tone: 'info', memberId, at: createdAt, text: note },
    { ...LEAVE_STATUSES[decision], memberId: reviewerId, at: decidedAt, text: reason },
    { ...LEAVE_STATUSES.cancelled, memberId: cancelledBy, at: cancelledAt, text: cancelReason },
  ].filter(({ at }) => at);
}

/** Returns the props of a `StepIndicator`'s three steps. `formatInstant` gives their captions. */
export function listSteps(request, formatInstant) {
  const doneStep = { icon: 'checkmark', tone: 'success', isFilled: true };
  const sentStep = { ...doneStep, label: 'Sent', caption: formatInstant(request.createdAt) };
  if (request.status !== 'pending') {
    const { label, icon, tone, at } = listEvents(request).at(-1);
    return [
      sentStep,
      { ...doneStep, label: 'In review', caption: request.decidedAt ? 'Done' : 'Ended' },
      { label, icon, tone, isFilled: true, isCurrent: true, caption: formatInstant(at) },
    ];
  }
  const decisionStep = { label: 'Decision', caption: 'Not yet' };
  if (request.isPendingSync)
    return [
      { label: 'Saved', caption: 'On this phone', icon: 'cloud-upload', tone: 'neutral', isCurrent: true },
      { label: 'In review', caption: 'Once online' },
      decisionStep,
    ];
  const { icon, tone } = LEAVE_STATUSES.pending;
  return [
    sentStep,
    { label: 'In review', caption: 'With managers', icon, tone, isCurrent: true },
    decisionStep,
  ];
}
