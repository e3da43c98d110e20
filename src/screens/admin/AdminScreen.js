import { TopTabs, useAreaEntries } from '../../components';

/** Each tab renders its own `Screen`, with `screenProps` for the title and the tab bar that all share. */
export function AdminScreen({ navigation, route }) {
  const tabs = useAreaEntries('adminTabs');
  const { value, Component } = tabs.find((tab) => tab.value === route.params?.tab) ?? tabs[0];
  const header = <TopTabs options={tabs} value={value} onChange={(tab) => navigation.setParams({ tab })} />;
  return <Component screenProps={{ title: 'Admin', header }} />;
}
