import { LoadingPlaceholder, Screen, ScreenScroll, SectionSlot } from '../../components';
import { GreetingBar, useHome } from '../../features/home';
import { useIsOnline } from '../../offline';

/** The sections are drawn before `home` has loaded too, so that scanning never waits for the server. */
export function HomeScreen() {
  const query = useHome();
  const isOnline = useIsOnline();
  const home = query.data;
  return (
    <Screen appBar={<GreetingBar home={home} />} query={query} subject="Home">
      <ScreenScroll query={query}>
        <SectionSlot name="home" home={home} />
        {!home && <LoadingPlaceholder count={2} isStalled={Boolean(query.error) || !isOnline} />}
      </ScreenScroll>
    </Screen>
  );
}
