import { ConfirmSheet, showErrorToast, StepIndicator, useSheet } from '../../../components';
import { useSession } from '../../../runtime';
import { useCustomerChanges } from '../hooks/useCustomerChanges';
import { OPEN_STAGES, STAGE_BADGES } from '../lib/stages';

/** Shows the deal stage. A manager sets it with a tap, and confirms Lost. */
export function StageSteps({ customer }) {
  const { canManage } = useSession();
  const { setStage } = useCustomerChanges();
  const lostSheet = useSheet();
  const currentIndex = OPEN_STAGES.indexOf(customer.stage);
  const isLost = customer.stage === 'lost';

  const openSteps = OPEN_STAGES.map((stage, index) => ({
    label: STAGE_BADGES[stage].label,
    ...(index < currentIndex && { tone: 'success', icon: 'checkmark' }),
    ...(index === currentIndex && { tone: 'success', icon: 'star', isFilled: true, isCurrent: true }),
    onPress: canManage ? () => setStage(customer, stage).catch(showErrorToast) : undefined,
  }));
  const lostStep = {
    label: STAGE_BADGES.lost.label,
    icon: 'close',
    isDetached: true,
    ...(isLost && { tone: 'danger', isFilled: true, isCurrent: true }),
    onPress: canManage ? () => isLost || lostSheet.open() : undefined,
  };

  return (
    <>
      <StepIndicator steps={[...openSteps, lostStep]} />
      <ConfirmSheet
        {...lostSheet.props}
        icon="close-circle"
        title="Mark as lost?"
        subtitle={customer.name}
        text="Nothing is deleted. You can change the stage again at any time."
        confirmLabel="Mark as lost"
        isDestructive
        onConfirm={() => setStage(customer, 'lost')}
      />
    </>
  );
}
