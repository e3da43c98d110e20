import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { AppText, IconButton, RecordList, Screen, StateView, useSheet } from '../../components';
import { SiteRow, SiteSheet, useSites } from '../../features/site';

export function SitesTab({ screenProps }) {
  const navigation = useNavigation();
  const sites = useSites();
  const { open: openSheet, ...sheet } = useSheet();
  const renderSite = useCallback(
    (site) => (
      <SiteRow
        site={site}
        onEdit={openSheet}
        onShowCode={({ id }) => navigation.navigate('SiteQr', { id })}
      />
    ),
    [navigation, openSheet],
  );

  return (
    <Screen
      {...screenProps}
      query={sites}
      subject="sites"
      actions={<IconButton variant="primary" icon="add" label="Add site" onPress={() => openSheet()} />}
    >
      <RecordList
        list={sites}
        layout="rows"
        dividerInset={16}
        renderItem={renderSite}
        header={
          sites.items?.length > 0 && (
            <AppText variant="caption" isSecondary style={{ paddingHorizontal: 4, paddingTop: 4 }}>
              Show a site’s code on a phone or tablet at its entrance.
            </AppText>
          )
        }
        empty={
          <StateView
            icon="qr-code"
            title="No sites yet — add one"
            text="A site shows the code that your crew scans to clock in and out."
            action={{ label: 'Create first site', icon: 'add', onPress: () => openSheet() }}
          />
        }
      />
      <SiteSheet key={sheet.key} {...sheet.props} site={sheet.value} />
    </Screen>
  );
}
