import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useApiQuery } from '../../api';
import { ConfirmSheet, useSheet } from '../../components';
import { SiteCodeView } from '../../features/site';
import { useRuntime } from '../../runtime';

const CLOCK_CORRECTION_INTERVAL_MS = 60_000;

/** What a signed-out device at a gate shows. */
export function SiteDisplayScreen() {
  const { session } = useRuntime();
  // The store drops the display before this screen has unmounted.
  const [display] = useState(useSelector((state) => state.auth.siteDisplay));
  const stopSheet = useSheet();
  // Every response corrects the clock, from which the code is computed.
  useApiQuery({ path: '/healthz', entities: [], pollInterval: CLOCK_CORRECTION_INTERVAL_MS });

  return (
    <>
      <SiteCodeView {...display} closeLabel="Stop site display" onClose={() => stopSheet.open()} />
      <ConfirmSheet
        {...stopSheet.props}
        icon="tv"
        title="Stop showing this code?"
        subtitle={display.site.name}
        text="No one can clock in at this display until an admin signs in and sets it up again."
        confirmLabel="Stop display"
        cancelLabel="Keep showing it"
        isDestructive
        onConfirm={session.leaveSiteDisplay}
      />
    </>
  );
}
