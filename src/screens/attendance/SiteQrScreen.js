import {
  ConfirmSheet,
  IconButton,
  InlineBanner,
  LoadingPlaceholder,
  Screen,
  ScreenScroll,
  StateView,
  useSheet,
} from '../../components';
import { SiteCodeView, useSites } from '../../features/site';
import { formatCount } from '../../lib/numbers';
import { useWaitingChangeCount } from '../../offline';
import { useRuntime, useSession } from '../../runtime';

export function SiteQrScreen({ navigation, route }) {
  const { session } = useRuntime();
  const { company, timeZone } = useSession();
  const sites = useSites();
  const waitingCount = useWaitingChangeCount();
  const displaySheet = useSheet();
  const site = sites.items?.find(({ id }) => id === route.params.id);

  if (!site?.active) {
    return (
      <Screen title="Site code" kind="close" query={sites} subject="this site">
        {sites.items ? (
          <StateView
            isNeutral
            icon="qr-code"
            title="This site is switched off"
            text="Switch it on under Admin to show its code."
          />
        ) : (
          <ScreenScroll>
            <LoadingPlaceholder count={1} isStalled={Boolean(sites.error)} />
          </ScreenScroll>
        )}
      </Screen>
    );
  }

  const display = {
    site: { id: site.id, name: site.name, qrSecret: site.qrSecret },
    companyName: company.name,
    timeZone,
  };
  return (
    <>
      <SiteCodeView
        {...display}
        onClose={() => navigation.goBack()}
        action={
          <IconButton
            variant="hero"
            icon="tv-outline"
            label="Use this device as the site display"
            onPress={() => displaySheet.open()}
          />
        }
      />
      <ConfirmSheet
        {...displaySheet.props}
        icon="tv"
        title="Use this device as the site display?"
        subtitle={site.name}
        text="You’ll be signed out here, so you can leave it at the gate. It shows only this code, also without signal and after a restart."
        confirmLabel="Sign out and show code"
        onConfirm={() => session.enterSiteDisplay(display)}
      >
        {waitingCount > 0 && (
          <InlineBanner
            tone="warning"
            title={`${formatCount(waitingCount, 'change')} not sent yet`}
            text="They are sent only when you sign in here again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
