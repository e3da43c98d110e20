import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { ConfirmSheet, InlineBanner, RecordList, Screen, StateView, useSheet } from '../../components';
import { ChangeRow } from '../../features/sync';
import { ChangeStatus, useIsOnline } from '../../offline';
import { useRuntime } from '../../runtime';

export function WaitingChangesScreen() {
  const { queue } = useRuntime();
  const isOnline = useIsOnline();
  const changes = useSelector(
    (state) => state.queue.filter((change) => change.status !== ChangeStatus.Sent),
    shallowEqual,
  );
  const { open: askToDiscard, ...discardSheet } = useSheet();
  const renderChange = useCallback(
    (change) => <ChangeRow change={change} onDiscard={askToDiscard} />,
    [askToDiscard],
  );

  return (
    <Screen
      title="Waiting changes"
      hasSyncBanners={false}
      header={
        !isOnline && (
          <InlineBanner
            icon="cloud-offline"
            title="You’re offline"
            text="Changes are saved on this phone and sent in order once you have signal."
          />
        )
      }
    >
      <RecordList
        list={{ items: changes, refresh: queue.flush }}
        layout="rows"
        dividerInset={16}
        renderItem={renderChange}
        empty={
          <StateView
            icon="cloud-done"
            title="Nothing is waiting"
            text="What you enter without signal waits here until it is sent."
          />
        }
      />
      <ConfirmSheet
        {...discardSheet.props}
        icon="trash"
        title="Discard this change?"
        subtitle={discardSheet.value?.label}
        text="It hasn’t reached your company, and can’t be brought back."
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => queue.discard(discardSheet.value)}
      />
    </Screen>
  );
}
