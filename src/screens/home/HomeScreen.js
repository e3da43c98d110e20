import { PreloadContext } from '../../api';
import { LoadingPlaceholder, Screen, ScreenScroll, SectionSlot } from '../../components';
import { GreetingBar, HomeShortcuts, useHome } from '../../features/home';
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
        <HomeShortcuts />
        {!home && <LoadingPlaceholder count={2} isStalled={Boolean(query.error) || !isOnline} />}
      </ScreenScroll>
      <PreloadContext value={true}>{home && <SectionSlot name="preload" home={home} />}</PreloadContext>
    </Screen>
  );
}
